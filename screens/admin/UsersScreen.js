import { useTranslation } from "react-i18next";
import Avatar from "../../components/common/Avatar.js";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import RowCard from "../../components/common/RowCard.js";
import SearchField from "../../components/common/SearchField.js";
import Tag from "../../components/common/Tag.js";
import ListScreen from "../../components/layout/ListScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useUsers } from "../../services/queries/users.js";
import { formatRoleName, joinDetails } from "../../utils/format.js";

const UsersScreen = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const search = useSearch();
  const query = useUsers({ q: search.q });

  const renderUser = (user) => (
    <RowCard
      variant={user.active ? "raised" : "flat"}
      leading={<Avatar name={user.fullName} size={40} />}
      title={user.fullName}
      subtitle={joinDetails(formatRoleName(t, user.roleKey, user.roleName), user.email)}
      trailing={!user.active && <Tag label={t("users.inactive")} />}
      onPress={() => openLink(`/admin/users/${user.id}`)}
    />
  );

  return (
    <ListScreen
      title={t("users.title")}
      query={query}
      renderItem={renderUser}
      header={<SearchField label={t("users.search")} {...search.field} />}
      empty={
        <EmptyState
          icon="search-outline"
          title={t("common.noMatches")}
          message={t("common.noMatchesHint")}
        />
      }
      footer={
        <Button title={t("users.new")} icon="add" onPress={() => openLink("/admin/users/new")} />
      }
    />
  );
};

export default UsersScreen;
