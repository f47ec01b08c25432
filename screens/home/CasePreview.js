import CaseCard from "../../components/cases/CaseCard.js";
import RowCard from "../../components/common/RowCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useCases } from "../../services/queries/cases.js";

const PREVIEW_COUNT = 2;

/** The first active cases in `sort` order. With none, it shows `emptyTitle` or nothing. */
const CasePreview = ({ title, emptyTitle, sort }) => {
  const { data: cases } = useCases({ active: true, sort, limit: PREVIEW_COUNT });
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
