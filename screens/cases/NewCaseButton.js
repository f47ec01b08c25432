import Button from "../../components/common/Button.js";
import { useRouter } from "../../context/RouterContext.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CASE_DRAFT_VERSION, getCaseDraftName } from "./caseDraft.js";

/** Opens the case form, and says so if a half-written case is waiting there. */
const NewCaseButton = ({ type }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { draft } = useDraft(getCaseDraftName(), { version: CASE_DRAFT_VERSION });
  return (
    <Button
      title={draft ? t("sync.continueDraft") : t("cases.new")}
      icon={draft ? "create-outline" : "add"}
      onPress={() => openLink(`/cases/new?type=${type}`)}
    />
  );
};

export default NewCaseButton;
