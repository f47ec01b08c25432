import UnitHandoverSection from "../../components/handover/UnitHandoverSection.js";
import Columns from "../../components/layout/Columns.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ScrollScreen from "../../components/layout/ScrollScreen.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import HistoryCard from "./HistoryCard.js";
import UnitOwnersCard from "./UnitOwnersCard.js";
import { UnitAppointments, UnitCases, UnitWarranties } from "./UnitSections.js";
import { useUnitQueries } from "./useUnitQueries.js";

const UnitScreen = ({ params }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const { hasPermission } = useSession();
  const queries = useUnitQueries(params.unitId);
  const editButton = queries.unit.data && hasPermission("admin.projects") && (
    <HeaderButton
      icon="create-outline"
      label={t("units.edit")}
      onPress={() => openLink(`/admin/units/${params.unitId}`)}
    />
  );

  return (
    <ScrollScreen
      hasHero
      isFullWidth
      title={queries.unit.data?.code ?? t("projects.unit")}
      subtitle={queries.unit.data?.projectName}
      actions={editButton}
      query={queries.unit}
    >
      {(unit) => (
        <Columns>
          <>
            <UnitOwnersCard unit={unit} clients={queries.clients.data ?? []} />
            {queries.openCases.isEnabled && (
              <UnitCases
                unit={unit}
                openQuery={queries.openCases}
                finishedQuery={queries.finishedCases}
              />
            )}
          </>
          <>
            {queries.upcomingAppointments.isEnabled && (
              <UnitAppointments
                unit={unit}
                upcomingQuery={queries.upcomingAppointments}
                pastQuery={queries.pastAppointments}
              />
            )}
            {queries.handovers.isEnabled && (
              <UnitHandoverSection unit={unit} query={queries.handovers} />
            )}
            {queries.warranties.isEnabled && (
              <UnitWarranties unit={unit} query={queries.warranties} />
            )}
            <HistoryCard subjectId={unit.id} />
          </>
        </Columns>
      )}
    </ScrollScreen>
  );
};

export default UnitScreen;
