import { useTranslation } from "../../hooks/useTranslation.js";
import Tag from "../common/Tag.js";

const STANDING_TONES = { covered: "success", outside: "neutral" };

/** A case's warranty standing. It renders nothing for a case that names no warranty item. */
const WarrantyStandingTag = ({ standing }) => {
  const { t } = useTranslation();
  if (!standing) return null;
  return <Tag label={t(`warrantyStandings.${standing}`)} tone={STANDING_TONES[standing]} />;
};

export default WarrantyStandingTag;
