import { useTranslation } from "../../hooks/useTranslation.js";
import { LANGUAGES } from "../../rules/languages.js";
import { buildEnumOptions } from "../../utils/lists.js";
import ChoiceField from "../common/ChoiceField.js";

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
