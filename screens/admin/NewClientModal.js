import QueryState from "../../components/layout/QueryState.js";
import FormModal from "../../components/modals/FormModal.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { userSchema } from "../../rules/users.js";
import { useRoles, useSaveUser } from "../../services/queries/users.js";
import IdentityFields from "./IdentityFields.js";

/** Creates a user with the built-in Client role, and calls `onCreated(user)`. */
const NewClientModal = ({ onCreated, onClose }) => {
  const { t } = useTranslation();
  const rolesQuery = useRoles();
  const saveUser = useSaveUser();
  const clientRole = rolesQuery.data?.find((role) => role.systemKey === "client");
  const form = useForm({
    schema: userSchema,
    initialValues: { fullName: "", email: "" },
    buildInput: (values) => ({ ...values, roleId: clientRole?.id }),
    onSubmit: async (input) => onCreated(await saveUser.mutateAsync(input)),
  });
  return (
    <FormModal
      form={form}
      title={t("units.newClient")}
      submitTitle={t("units.addClient")}
      onClose={onClose}
    >
      <QueryState query={rolesQuery}>{() => <IdentityFields form={form} />}</QueryState>
    </FormModal>
  );
};

export default NewClientModal;
