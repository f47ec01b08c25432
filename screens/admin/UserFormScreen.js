import LanguageField from "../../components/forms/LanguageField.js";
import SelectField from "../../components/forms/SelectField.js";
import UnitField from "../../components/forms/UnitField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canGrantPermissions } from "../../rules/permissions.js";
import { userSchema } from "../../rules/users.js";
import { useRoles, useSaveUser, useUser } from "../../services/queries/users.js";
import { showToast } from "../../utils/toasts.js";
import IdentityFields from "./IdentityFields.js";
import OrganizationFields from "./OrganizationFields.js";
import { buildRoleOptions } from "./roleOptions.js";

const BLANK_USER = {
  fullName: "",
  email: "",
  roleId: null,
  departmentId: null,
  positionId: null,
  language: null,
  units: [],
};

const UserForm = ({ user }) => {
  const { t } = useTranslation();
  const { openLink, goBack } = useRouter();
  const { permissions } = useSession();
  const rolesQuery = useRoles();
  const saveUser = useSaveUser(user?.id);
  const form = useForm({
    schema: userSchema,
    initialValues: user ?? BLANK_USER,
    buildInput: (values) => ({ ...values, unitIds: values.units.map((unit) => unit.id) }),
    onSubmit: async (input) => {
      const savedUser = await saveUser.mutateAsync(input);
      showToast(t("users.saved"));
      return savedUser;
    },
  });
  const grantableRoles = rolesQuery.data?.filter((role) =>
    canGrantPermissions(permissions, role.permissions),
  );

  // A new user's page offers the next step, their invitation.
  const handleSaved = ({ id }) =>
    user ? goBack() : openLink(`/admin/users/${id}`, { replace: true });

  return (
    <FormScreen form={form} title={user?.fullName ?? t("users.new")} onSaved={handleSaved}>
      <IdentityFields form={form} />
      <SelectField
        label={t("users.role")}
        query={rolesQuery}
        options={buildRoleOptions(t, grantableRoles)}
        {...form.getField("roleId")}
      />
      <UnitField
        multiple
        label={t("projects.units")}
        placeholder={t("users.noUnits")}
        {...form.getField("units", "unitIds")}
      />
      <OrganizationFields form={form} />
      <LanguageField hint={t("users.languageHint")} {...form.getField("language")} />
    </FormScreen>
  );
};

const UserFormScreen = ({ params }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t("users.title")} query={useUser(params.userId)}>
      {(user) => <UserForm user={user} />}
    </RecordLoader>
  );
};

export default UserFormScreen;
