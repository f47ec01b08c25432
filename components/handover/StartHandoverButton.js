import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useWalkDraft } from "../../hooks/useWalkDraft.js";
import { appendQuery } from "../../utils/queryString.js";
import Button from "../common/Button.js";

/** Starts the walk of a unit, or resumes the one saved on this device. */
const StartHandoverButton = ({ unitId, appointmentId, variant }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { draft } = useWalkDraft(unitId);
  return (
    <Button
      title={t(draft ? "handover.resume" : "handover.start")}
      icon="key-outline"
      variant={variant}
      onPress={() => openLink(appendQuery(`/units/${unitId}/handover`, { appointmentId }))}
    />
  );
};

export default StartHandoverButton;
