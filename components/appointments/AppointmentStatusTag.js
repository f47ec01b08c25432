import { useTranslation } from "../../hooks/useTranslation.js";
import Tag from "../common/Tag.js";

const STATUS_TONES = {
  booked: "success",
  done: "neutral",
  cancelled: "danger",
  no_show: "warning",
};

const AppointmentStatusTag = ({ status }) => {
  const { t } = useTranslation();
  return <Tag label={t(`appointmentStatuses.${status}`)} tone={STATUS_TONES[status]} />;
};

export default AppointmentStatusTag;
