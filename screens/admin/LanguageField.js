import { useTranslation } from "react-i18next";
import ChoiceField from "../../components/common/ChoiceField.js";
import { LANGUAGES } from "../../rules/users.js";
import { buildEnumOptions } from "../../utils/lists.js";

const LanguageField = (props) => {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("users.language")}
      options={buildEnumOptions(t, "languages", LANGUAGES)}
      {...props}
    />
  );
};

export default LanguageField;
