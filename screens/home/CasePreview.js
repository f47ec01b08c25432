import CaseCard from "../../components/cases/CaseCard.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useCases } from "../../services/queries/cases.js";

const PREVIEW_COUNT = 2;

/** The first active cases in `sort` order. It renders nothing when there are none. */
const CasePreview = ({ title, sort }) => {
  const { data: cases = [] } = useCases({ active: true, sort, limit: PREVIEW_COUNT });
  if (cases.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {cases.map((caseRecord) => (
        <CaseCard key={caseRecord.id} caseRecord={caseRecord} />
      ))}
    </>
  );
};

export default CasePreview;
