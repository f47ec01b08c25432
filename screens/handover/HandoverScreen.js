import CaseCard from "../../components/cases/CaseCard.js";
import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import HandoverCard from "../../components/handover/HandoverCard.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { isCaseActive } from "../../rules/cases.js";
import { useHandover } from "../../services/queries/handover.js";
import { useMarkLinkRead } from "../../services/queries/notifications.js";
import MetersAndKeys from "./MetersAndKeys.js";

const sortActiveFirst = (cases) =>
  [...cases].sort((first, second) => isCaseActive(second) - isCaseActive(first));

const HandoverScreen = ({ params: { handoverId } }) => {
  const { t } = useTranslation();
  const query = useHandover(handoverId);
  useMarkLinkRead(`/handovers/${handoverId}`);

  return (
    <ScrollScreen hasHero title={t("handover.title")} query={query}>
      {(handover) => (
        <>
          <HandoverCard handover={handover} />
          {handover.cases.length > 0 && <SectionLabel>{t("handover.defects")}</SectionLabel>}
          {sortActiveFirst(handover.cases).map((caseRecord) => (
            <CaseCard key={caseRecord.id} caseRecord={caseRecord} />
          ))}
          <MetersAndKeys meters={handover.meters} keys={handover.keys} />
          <SectionLabel>{t("handover.signatures")}</SectionLabel>
          <Card variant="flat">
            <DetailRow label={t("handover.buyer")} value={handover.clientName} />
            <DetailRow label={t("handover.builder")} value={handover.authorName} />
          </Card>
        </>
      )}
    </ScrollScreen>
  );
};

export default HandoverScreen;
