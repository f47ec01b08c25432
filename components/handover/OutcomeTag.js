import { useTranslation } from "../../hooks/useTranslation.js";
import Tag from "../common/Tag.js";

const OUTCOME_TONES = { accepted: "success", accepted_with_defects: "warning", refused: "danger" };

const OutcomeTag = ({ outcome }) => {
  const { t } = useTranslation();
  return <Tag label={t(`handoverOutcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />;
};

export default OutcomeTag;
