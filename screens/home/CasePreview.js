import CaseCard from "../../components/cases/CaseCard.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useCases } from "../../services/queries/cases.js";

const PREVIEW_COUNT = 2;

/** The first active cases that match `filters`. With none, it shows `emptyTitle` or nothing. */
const CasePreview = ({ title, emptyTitle, filters }) => {
  const { data: cases } = useCases({ ...filters, active: true, limit: PREVIEW_COUNT });
  if (!cases || (cases.length === 0 && !emptyTitle)) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {cases.length === 0 && (
        <RowCard variant="flat" icon="checkmark-done-outline" title={emptyTitle} />
      )}
      {cases.map((caseRecord) => (
        <CaseCard key={caseRecord.id} caseRecord={caseRecord} />
      ))}
    </>
  );
};

export default CasePreview;
