import { useRef } from "react";
import SectionLabel from "../../components/common/SectionLabel.js";
import { hasUsableData } from "../../components/layout/QueryState.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useCase } from "../../services/queries/cases.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import CaseVisits from "../repairs/CaseVisits.js";
import CaseComposer from "./CaseComposer.js";
import CaseRating from "./CaseRating.js";
import CaseSummary from "./CaseSummary.js";
import CaseTimeline from "./CaseTimeline.js";
import OwnerActions from "./OwnerActions.js";
import ShareRecordButton from "./ShareRecordButton.js";
import StaffActions from "./StaffActions.js";

const CaseScreen = ({ params: { caseId } }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const query = useCase(caseId);
  const scrollRef = useRef(null);
  useMarkLinkRead(`/cases/${caseId}`);

  // The new comment is in the timeline by the next frame.
  const handleSent = () =>
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));

  return (
    <ScrollScreen
      hasHero
      scrollRef={scrollRef}
      title={query.data?.number ?? t("cases.case")}
      actions={hasUsableData(query) && <ShareRecordButton caseRecord={query.data} />}
      query={query}
      footer={
        hasUsableData(query) && (
          <CaseComposer caseId={caseId} isOwnCase={query.data.isOwnCase} onSent={handleSent} />
        )
      }
    >
      {(caseRecord) => (
        <>
          <CaseSummary caseRecord={caseRecord} />
          {hasPermission("case.manage") && <StaffActions caseRecord={caseRecord} />}
          <CaseVisits caseRecord={caseRecord} />
          <CaseRating caseRecord={caseRecord} />
          {user.unitIds.includes(caseRecord.unitId) && <OwnerActions caseRecord={caseRecord} />}
          <SectionLabel>{t("cases.timeline")}</SectionLabel>
          <CaseTimeline caseRecord={caseRecord} />
        </>
      )}
    </ScrollScreen>
  );
};

export default CaseScreen;
