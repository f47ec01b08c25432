import Tag from "../../components/common/Tag.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const STATUS_TONES = { not_started: "neutral", in_progress: "warning", done: "success" };

const PhaseStatusTag = ({ status }) => {
  const { t } = useTranslation();
  return <Tag label={t(`phaseStatuses.${status}`)} tone={STATUS_TONES[status]} />;
};

export default PhaseStatusTag;
