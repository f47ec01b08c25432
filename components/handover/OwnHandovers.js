import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUnitHandovers } from "../../services/queries/handover.js";
import SectionLabel from "../common/SectionLabel.js";
import HandoverList from "./HandoverList.js";

const OwnUnitHandovers = ({ unitId }) => {
  const { t } = useTranslation();
  const { data: handovers = [] } = useUnitHandovers(unitId);
  if (handovers.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("handover.title")}</SectionLabel>
      <HandoverList handovers={handovers} />
    </>
  );
};

/** The handovers of the signed-in user's own units in a project. */
const OwnHandovers = ({ projectId }) =>
  useSession()
    .user.units.filter((unit) => unit.projectId === projectId)
    .map((unit) => <OwnUnitHandovers key={unit.id} unitId={unit.id} />);

export default OwnHandovers;
