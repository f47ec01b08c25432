import QueueSummary from "../../components/cases/QueueSummary.js";
import RowCard from "../../components/common/RowCard.js";
import PendingHandoverList from "../../components/handover/PendingHandoverList.js";
import Columns from "../../components/layout/Columns.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useUnsentHandovers } from "../../services/queries/handover.js";
import { useProjects } from "../../services/queries/projects.js";
import { formatRoleName } from "../../utils/format.js";
import CasePreview from "./CasePreview.js";
import SetupChecklist from "./SetupChecklist.js";
import TodaysVisits from "./TodaysVisits.js";

const StaffOverview = () => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const { openLink } = useRouter();
  const unsentHandovers = useUnsentHandovers();
  // Most staff screens need a project before they can request their content.
  useProjects();
  return (
    <>
      {hasPermission("admin.users") && hasPermission("admin.projects") && <SetupChecklist />}
      {hasPermission("case.manage") ? (
        <QueueSummary onSelect={(view) => openLink(`/queue?view=${view}`)} />
      ) : (
        <RowCard
          icon="briefcase-outline"
          title={formatRoleName(t, user.roleKey, user.roleName)}
          subtitle={user.email}
        />
      )}
      <PendingHandoverList items={unsentHandovers} />
      <Columns>
        {hasPermission("appointment.manage") && <TodaysVisits />}
        {hasPermission("case.manage") && (
          <CasePreview
            title={t("home.dueFirst")}
            emptyTitle={t("caseQueue.emptyTitle")}
            filters={{ sort: "due" }}
          />
        )}
      </Columns>
    </>
  );
};

export default StaffOverview;
