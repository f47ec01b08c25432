import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";
import EmptyState from "../common/EmptyState.js";

const NoProjects = () => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  const canCreate = useSession().hasPermission("admin.projects");
  return (
    <EmptyState
      icon="business-outline"
      title={t("projects.emptyTitle")}
      message={t(canCreate ? "projects.emptyAdminMessage" : "projects.emptyMessage")}
    >
      {canCreate && (
        <Button title={t("setup.steps.project")} onPress={() => openLink("/admin/projects/new")} />
      )}
    </EmptyState>
  );
};

export default NoProjects;
