import Button from "../../components/common/Button.js";
import ChipRow from "../../components/common/ChipRow.js";
import NoMatches from "../../components/common/NoMatches.js";
import SearchField from "../../components/common/SearchField.js";
import FilterChip from "../../components/forms/FilterChip.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import TableScreen from "../../components/layout/TableScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useRoles, useUsers } from "../../services/queries/users.js";
import { formatRoleName, joinUnitCodes } from "../../utils/format.js";
import AccountStatusTag from "./AccountStatusTag.js";
import { buildRoleOptions } from "./roleOptions.js";
import UserRow from "./UserRow.js";

const buildColumns = (t) => [
  { key: "fullName", title: t("common.name"), flex: 3, variant: "strong" },
  { key: "email", title: t("users.email"), flex: 5 },
  {
    key: "role",
    title: t("users.role"),
    flex: 3,
    render: (user) => formatRoleName(t, user.roleKey, user.roleName),
  },
  {
    key: "units",
    title: t("projects.units"),
    width: 84,
    isOptional: true,
    render: (user) => joinUnitCodes(user.units),
  },
  { key: "repName", title: t("users.representative"), width: 124, isOptional: true },
  {
    key: "status",
    title: t("common.status"),
    width: 92,
    render: (user) => <AccountStatusTag user={user} />,
  },
];

const UsersScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const search = useSearch();
  const rolesQuery = useRoles();
  const { roleId, projectId, active } = params;
  const query = useUsers({ q: search.q, roleId, projectId, active });
  const openUser = (user) => openLink(`/admin/users/${user.id}`);

  const newUserButton = (
    <Button title={t("users.new")} icon="add" onPress={() => openLink("/admin/users/new")} />
  );

  return (
    <TableScreen
      title={t("users.title")}
      query={query}
      columns={buildColumns(t)}
      onRowPress={openUser}
      renderItem={(user) => <UserRow user={user} onPress={() => openUser(user)} />}
      primaryAction={newUserButton}
      header={
        <>
          <SearchField label={t("users.search")} {...search.field} />
          <ChipRow>
            <FilterChip
              label={t("users.role")}
              query={rolesQuery}
              options={buildRoleOptions(t, rolesQuery.data)}
              value={roleId}
              onChange={(value) => setParams({ roleId: value })}
            />
            <ProjectFilter params={params} setParams={setParams} />
            <FilterChip
              label={t("common.status")}
              options={[
                { value: "true", label: t("users.canSignIn") },
                { value: "false", label: t("accountStatuses.deactivated") },
              ]}
              value={active}
              onChange={(value) => setParams({ active: value })}
            />
          </ChipRow>
        </>
      }
      empty={<NoMatches />}
    />
  );
};

export default UsersScreen;
