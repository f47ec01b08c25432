import Button from "../../components/common/Button.js";
import RowCard from "../../components/common/RowCard.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useRoles } from "../../services/queries/users.js";
import { formatRoleName, joinDetails } from "../../utils/format.js";

const RolesScreen = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();

  const renderRole = (role) => (
    <RowCard
      icon={role.isStaff ? "briefcase-outline" : "home-outline"}
      title={formatRoleName(t, role.systemKey, role.name)}
      subtitle={joinDetails(
        t("adminRoles.userCount", { count: role.userCount }),
        t("adminRoles.permissionCount", { count: role.permissions.length }),
        role.isSystem && t("adminRoles.builtIn"),
      )}
      onPress={() => openLink(`/admin/roles/${role.id}`)}
    />
  );

  return (
    <ListScreen
      title={t("adminRoles.title")}
      query={useRoles()}
      renderItem={renderRole}
      primaryAction={
        <Button
          title={t("adminRoles.new")}
          icon="add"
          onPress={() => openLink("/admin/roles/new")}
        />
      }
    />
  );
};

export default RolesScreen;
