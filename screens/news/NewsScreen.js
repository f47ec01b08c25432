import Button from "../../components/common/Button.js";
import ChipRow from "../../components/common/ChipRow.js";
import EmptyState from "../../components/common/EmptyState.js";
import ProjectFilter from "../../components/forms/ProjectFilter.js";
import ListScreen from "../../components/layout/ListScreen.js";
import NewsCard from "../../components/news/NewsCard.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useNewsFeed } from "../../services/queries/news.js";
import { useProjects } from "../../services/queries/projects.js";
import { appendQuery } from "../../utils/queryString.js";

const NewsScreen = ({ params, setParams }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const canManage = useSession().hasPermission("news.manage");
  const { projectId } = params;
  const query = useNewsFeed(projectId);
  const { data: projects = [] } = useProjects();
  const handleCreate = () => openLink(appendQuery("/news/new", { projectId }));

  const projectFilter = projects.length > 1 && (
    <ChipRow>
      <ProjectFilter params={params} setParams={setParams} />
    </ChipRow>
  );

  return (
    <ListScreen
      title={t("news.title")}
      primaryAction={
        canManage && <Button title={t("news.new")} icon="add" onPress={handleCreate} />
      }
      query={query}
      header={projectFilter}
      renderItem={(newsItem) => <NewsCard newsItem={newsItem} />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t("news.emptyTitle")}
          message={t(canManage ? "news.emptyManagerMessage" : "news.emptyMessage")}
        >
          {canManage && <Button title={t("news.writeFirst")} onPress={handleCreate} />}
        </EmptyState>
      }
    />
  );
};

export default NewsScreen;
