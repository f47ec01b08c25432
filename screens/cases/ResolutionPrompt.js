import { getOutcomeSection } from "../../components/cases/outcomeText.js";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import ButtonRow from "../../components/common/ButtonRow.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { canReopenCase, getReopenDeadline } from "../../rules/cases.js";
import { useChangeCaseStatus } from "../../services/queries/cases.js";
import StatusChangeModal from "./StatusChangeModal.js";

/** Asks an owner to close a resolved case, or to reopen it while that is allowed. */
const ResolutionPrompt = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const now = useNow();
  const reopenModal = useModal();
  const changeStatus = useChangeCaseStatus(caseRecord.id);
  const isReopenable = canReopenCase(caseRecord, now);
  const section = getOutcomeSection(caseRecord);
  const reopenHint = isReopenable
    ? t("cases.reopenUntil", { date: formatDateTime(getReopenDeadline(caseRecord)) })
    : t("errors.reopen_expired");

  return (
    <Banner
      tone="success"
      title={t(`${section}.question`)}
      message={`${t("caseOutcome.closeHint", { answer: t(`${section}.accept`) })} ${reopenHint}`}
    >
      <ButtonRow>
        <Button
          title={t(`${section}.accept`)}
          icon="checkmark"
          disabled={changeStatus.isPending}
          onPress={() => changeStatus.mutate({ status: "closed" })}
        />
        {isReopenable && (
          <Button
            title={t(`${section}.reopen`)}
            variant="secondary"
            disabled={changeStatus.isPending}
            onPress={reopenModal.open}
          />
        )}
      </ButtonRow>
      {reopenModal.visible && (
        <StatusChangeModal
          cases={[caseRecord]}
          status="in_progress"
          title={t("cases.reopen")}
          acceptsPhotos
          onSubmit={changeStatus.mutateAsync}
          onClose={reopenModal.close}
        />
      )}
    </Banner>
  );
};

export default ResolutionPrompt;
