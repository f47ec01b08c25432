import { useTranslation } from "../../hooks/useTranslation.js";
import { isCaseActive } from "../../rules/cases.js";
import Tag from "../common/Tag.js";

const UrgentTag = ({ caseRecord }) => {
  const { t } = useTranslation();
  if (!caseRecord.urgent || !isCaseActive(caseRecord)) return null;
  return <Tag label={t("urgency.urgent")} tone="danger" />;
};

export default UrgentTag;
