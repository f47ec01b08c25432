import Card from "../../components/common/Card.js";
import QueryState, { hasUsableData } from "../../components/layout/QueryState.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjects } from "../../services/queries/projects.js";
import CasePreview from "./CasePreview.js";
import CasePrompts from "./CasePrompts.js";
import NextAppointment from "./NextAppointment.js";
import ProjectHero from "./ProjectHero.js";

const ProjectHeroes = () => {
  const query = useProjects();
  if (hasUsableData(query) && query.data.length > 0) {
    return query.data.map((project) => <ProjectHero key={project.id} project={project} />);
  }
  return (
    <Card>
      <QueryState query={query}>{() => <NoProjects />}</QueryState>
    </Card>
  );
};

const ClientOverview = () => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  return (
    <>
      {hasPermission("project.view") ? (
        <ProjectHeroes />
      ) : (
        <Card>
          <NoProjects />
        </Card>
      )}
      {hasPermission("case.create") && <CasePrompts />}
      {hasPermission("appointment.book") && <NextAppointment />}
      {hasPermission("case.create") && (
        <CasePreview title={t("home.openCases")} filters={{ awaitsOwner: false }} />
      )}
    </>
  );
};

export default ClientOverview;
