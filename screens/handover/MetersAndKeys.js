import Card from "../../components/common/Card.js";
import DetailRow from "../../components/common/DetailRow.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const ValueSection = ({ title, entries, valueKey }) =>
  entries.length > 0 && (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card variant="flat">
        {entries.map((entry, index) => (
          <DetailRow key={index} label={entry.name} value={entry[valueKey]} />
        ))}
      </Card>
    </>
  );

const MetersAndKeys = ({ meters, keys }) => {
  const { t } = useTranslation();
  return (
    <>
      <ValueSection title={t("handover.steps.meters")} entries={meters} valueKey="reading" />
      <ValueSection title={t("handover.steps.keys")} entries={keys} valueKey="count" />
    </>
  );
};

export default MetersAndKeys;
