import Tag from "../../components/common/Tag.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const STATUS_TONES = { unsold: "neutral", sold: "info", delivered: "success" };

const getUnitStatus = ({ owners, deliveredAt }) => {
  if (owners.length === 0) return "unsold";
  return deliveredAt ? "delivered" : "sold";
};

const UnitStatusTag = ({ unit }) => {
  const { t } = useTranslation();
  const status = getUnitStatus(unit);
  return <Tag label={t(`unitStatuses.${status}`)} tone={STATUS_TONES[status]} />;
};

export default UnitStatusTag;
