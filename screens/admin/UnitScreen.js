import { useTranslation } from "react-i18next";
import UnitHandoverSection from "../../components/handover/UnitHandoverSection.js";
import Columns from "../../components/layout/Columns.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useSession } from "../../context/SessionContext.js";
import { APPOINTMENT_PERMISSIONS } from "../../rules/appointments.js";
import { CASE_READ_PERMISSIONS } from "../../rules/cases.js";
import { WARRANTY_READ_PERMISSIONS } from "../../rules/warranties.js";
import { useUnit } from "../../services/queries/projects.js";
import HistoryCard from "./HistoryCard.js";
import UnitOwnersCard from "./UnitOwnersCard.js";
import { UnitAppointments, UnitCases, UnitWarranties } from "./UnitSections.js";

const UnitScreen = ({ params }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const query = useUnit(params.unitId);
  return (
    <ScrollScreen
      hasHero
      isFullWidth
      title={query.data?.code ?? t("projects.unit")}
      subtitle={query.data?.projectName}
      query={query}
    >
      {(unit) => (
        <Columns>
          <>
            <UnitOwnersCard unit={unit} />
            {hasPermission(CASE_READ_PERMISSIONS) && <UnitCases unit={unit} />}
          </>
          <>
            {hasPermission(APPOINTMENT_PERMISSIONS) && <UnitAppointments unit={unit} />}
            <UnitHandoverSection unit={unit} />
            {hasPermission(WARRANTY_READ_PERMISSIONS) && <UnitWarranties unit={unit} />}
            <HistoryCard subjectId={unit.id} />
          </>
        </Columns>
      )}
    </ScrollScreen>
  );
};

export default UnitScreen;
