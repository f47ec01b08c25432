import TextField from "../../components/common/TextField.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** The `fullName` and `email` fields of a user `form`. */
const IdentityFields = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("users.fullName")}
        autoCapitalize="words"
        {...form.getField("fullName")}
      />
      <TextField
        label={t("users.email")}
        hint={t(form.values.id ? "users.emailChangeHint" : "users.emailHint")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getField("email")}
      />
    </>
  );
};

export default IdentityFields;
