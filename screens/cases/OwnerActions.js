import { useTranslation } from "react-i18next";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import { useRouter } from "../../context/RouterContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useModal } from "../../hooks/useModal.js";
import { useNow } from "../../hooks/useNow.js";
import { canReopenCase, getReopenDeadline, isCaseActive } from "../../rules/cases.js";
import StatusChangeModal from "./StatusChangeModal.js";

/** What an owner can do with a case that is no longer active: reopen it, or report it again. */
const OwnerActions = ({ caseRecord }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { openLink } = useRouter();
  const now = useNow();
  const reopenModal = useModal();
  const isReopenable = canReopenCase(caseRecord, now);

  return (
    <>
      {isReopenable && (
        <Banner
          title={t("cases.stillAProblem")}
          message={t("cases.reopenUntil", { date: formatDateTime(getReopenDeadline(caseRecord)) })}
        >
          <Button title={t("cases.reopen")} variant="secondary" onPress={reopenModal.open} />
        </Banner>
      )}
      {!isReopenable && !isCaseActive(caseRecord) && (
        <Button
          title={t("cases.reportAgain")}
          variant="secondary"
          onPress={() => openLink(`/cases/new?copyOf=${caseRecord.id}`)}
        />
      )}
      {reopenModal.visible && (
        <StatusChangeModal
          caseRecord={caseRecord}
          status="in_progress"
          title={t("cases.reopen")}
          onClose={reopenModal.close}
        />
      )}
    </>
  );
};

export default OwnerActions;
