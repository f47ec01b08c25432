import Button from "../../components/common/Button.js";
import { useRouter } from "../../context/RouterContext.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canReopenCase, isCaseActive } from "../../rules/cases.js";
import ResolutionPrompt from "./ResolutionPrompt.js";

/** What an owner can do with a case that is no longer active: close, reopen or report it again. */
const OwnerActions = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const now = useNow();
  const isReopenable = canReopenCase(caseRecord, now);

  return (
    <>
      {caseRecord.status === "resolved" && <ResolutionPrompt caseRecord={caseRecord} />}
      {!isReopenable && !isCaseActive(caseRecord) && (
        <Button
          title={t("cases.reportAgain")}
          variant="secondary"
          onPress={() => openLink(`/cases/new?copyOf=${caseRecord.id}`)}
        />
      )}
    </>
  );
};

export default OwnerActions;
