import Button from "../../components/common/Button.js";
import RowCard from "../../components/common/RowCard.js";
import ListScreen from "../../components/layout/ListScreen.js";
import NoProjects from "../../components/projects/NoProjects.js";
import { useRouter } from "../../context/RouterContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useProjects } from "../../services/queries/projects.js";
import { joinDetails, joinNames } from "../../utils/format.js";

const AdminProjectsScreen = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const query = useProjects();
  return (
    <ListScreen
      title={t("adminProjects.title")}
      query={query}
      renderItem={(project) => (
        <RowCard
          icon="business-outline"
          title={project.name}
          subtitle={joinDetails(project.city, joinNames(project.managers))}
          onPress={() => openLink(`/admin/projects/${project.id}`)}
        />
      )}
      empty={<NoProjects />}
      primaryAction={
        query.data?.length > 0 && (
          <Button
            title={t("adminProjects.new")}
            icon="add"
            onPress={() => openLink("/admin/projects/new")}
          />
        )
      }
    />
  );
};

export default AdminProjectsScreen;
