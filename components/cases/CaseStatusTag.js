import { useTranslation } from "../../hooks/useTranslation.js";
import Tag from "../common/Tag.js";

const STATUS_TONES = {
  open: "neutral",
  in_review: "info",
  in_progress: "warning",
  resolved: "success",
  closed: "neutral",
  rejected: "danger",
};

const CaseStatusTag = ({ status }) => {
  const { t } = useTranslation();
  return <Tag label={t(`caseStatuses.${status}`)} tone={STATUS_TONES[status]} />;
};

export default CaseStatusTag;
