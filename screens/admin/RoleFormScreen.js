import Banner from "../../components/common/Banner.js";
import EmptyState from "../../components/common/EmptyState.js";
import TextField from "../../components/common/TextField.js";
import DeleteButton from "../../components/forms/DeleteButton.js";
import FormScreen from "../../components/layout/FormScreen.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { roleSchema } from "../../rules/admin.js";
import {
  canGrantPermissions,
  hasStaffPermission,
  isAdministratorRole,
  PERMISSION_GROUPS,
} from "../../rules/permissions.js";
import { useDeleteRole, useSaveRole } from "../../services/queries/admin.js";
import { useRoles } from "../../services/queries/users.js";
import { formatRoleName } from "../../utils/format.js";
import { showToast } from "../../utils/toasts.js";
import HistoryCard from "./HistoryCard.js";
import PermissionsField from "./PermissionsField.js";

const BLANK_ROLE = { name: "", permissions: PERMISSION_GROUPS.client };

/** Opens the users who hold `role`. It needs `admin.users`. */
const HoldersButton = ({ role }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  if (!role.userCount || !hasPermission("admin.users")) return null;
  return (
    <HeaderButton
      icon="people-outline"
      label={t("adminRoles.seeUsers")}
      onPress={() => openLink(`/admin/users?roleId=${role.id}`)}
    />
  );
};

const RoleForm = ({ role, onDelete }) => {
  const { t } = useTranslation();
  const saveRole = useSaveRole(role.id);
  const form = useForm({
    schema: roleSchema,
    initialValues: role,
    onSubmit: async (input) => {
      await saveRole.mutateAsync(input);
      showToast(t("adminRoles.saved"));
    },
  });
  const isStaff = hasStaffPermission(form.values.permissions);

  return (
    <FormScreen
      isFullWidth
      form={form}
      title={formatRoleName(t, role.systemKey, role.name) || t("adminRoles.new")}
      subtitle={role.id && t("adminRoles.userCount", { count: role.userCount })}
      actions={<HoldersButton role={role} />}
    >
      {!role.isSystem && <TextField label={t("common.name")} {...form.getField("name")} />}
      <PermissionsField {...form.getField("permissions")} />
      {role.userCount > 0 && isStaff !== role.isStaff && (
        <Banner message={t(isStaff ? "adminRoles.becomesStaff" : "adminRoles.becomesClient")} />
      )}
      {role.id && <HistoryCard subjectId={role.id} />}
      {role.id && !role.isSystem && (
        <DeleteButton
          title={t("adminRoles.delete")}
          message={t("adminRoles.deleteMessage")}
          onDelete={onDelete}
        />
      )}
    </FormScreen>
  );
};

const ReadOnlyRole = ({ role, reason }) => {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      isFullWidth
      title={formatRoleName(t, role.systemKey, role.name)}
      actions={<HoldersButton role={role} />}
    >
      <Banner tone="info" message={reason} />
      <PermissionsField disabled value={role.permissions} />
    </ScrollScreen>
  );
};

const RoleFormScreen = ({ params: { roleId } }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const { permissions } = useSession();
  const deleteRole = useDeleteRole(roleId);

  const handleDelete = async () => {
    await deleteRole.mutateAsync();
    showToast(t("adminRoles.deleted"));
    goBack();
  };

  const renderRole = (roles) => {
    const role = roleId ? roles.find(({ id }) => id === roleId) : BLANK_ROLE;
    if (!role) {
      return (
        <ScrollScreen title={t("users.role")}>
          <EmptyState icon="eye-off-outline" title={t("errors.not_found")} />
        </ScrollScreen>
      );
    }
    if (isAdministratorRole(role))
      return <ReadOnlyRole role={role} reason={t("errors.administrator_role")} />;
    if (!canGrantPermissions(permissions, role.permissions))
      return <ReadOnlyRole role={role} reason={t("adminRoles.notEditable")} />;
    return <RoleForm role={role} onDelete={handleDelete} />;
  };

  return (
    <RecordLoader title={t("users.role")} query={useRoles()}>
      {renderRole}
    </RecordLoader>
  );
};

export default RoleFormScreen;
