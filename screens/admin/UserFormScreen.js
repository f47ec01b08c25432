import { useTranslation } from "react-i18next";
import TextField from "../../components/common/TextField.js";
import SelectField from "../../components/forms/SelectField.js";
import UnitField from "../../components/forms/UnitField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { userSchema } from "../../rules/users.js";
import { useRoles, useSaveUser, useUser } from "../../services/queries/users.js";
import { formatRoleName } from "../../utils/format.js";
import { showToast } from "../../utils/toasts.js";
import ActivationButton from "./ActivationButton.js";

const BLANK_USER = { fullName: "", email: "", roleId: null, units: [] };

const UserForm = ({ user }) => {
  const { t } = useTranslation();
  const rolesQuery = useRoles();
  const saveUser = useSaveUser(user?.id);
  const form = useForm({
    schema: userSchema,
    initialValues: user ?? BLANK_USER,
    buildInput: (values) => ({ ...values, unitIds: values.units.map((unit) => unit.id) }),
    onSubmit: async (input) => {
      await saveUser.mutateAsync(input);
      showToast(t("users.saved"));
    },
  });
  const roleOptions = (rolesQuery.data ?? []).map((role) => ({
    value: role.id,
    label: formatRoleName(t, role.systemKey, role.name),
  }));

  return (
    <FormScreen form={form} title={user?.fullName ?? t("users.new")}>
      <TextField
        label={t("users.fullName")}
        autoCapitalize="words"
        {...form.getField("fullName")}
      />
      <TextField
        label={t("users.email")}
        hint={t("users.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getField("email")}
      />
      <SelectField
        label={t("users.role")}
        query={rolesQuery}
        options={roleOptions}
        {...form.getField("roleId")}
      />
      <UnitField
        multiple
        label={t("projects.units")}
        placeholder={t("common.none")}
        {...form.getField("units", "unitIds")}
      />
      {user && <ActivationButton user={user} />}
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
