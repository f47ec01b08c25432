import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useManagesProject } from "../../hooks/useManagesProject.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { CHECKLIST_PERMISSIONS } from "../../rules/permissions.js";
import Button from "../common/Button.js";

/** Opens the project's checklist editor. It renders nothing for a user who may not edit it. */
const ChecklistButton = ({ project, ...buttonProps }) => {
  const { t } = useTranslation();
  const { hasPermission } = useSession();
  const { openLink } = useRouter();
  const managesProject = useManagesProject(project);
  if (!managesProject || !hasPermission(CHECKLIST_PERMISSIONS)) return null;
  return (
    <Button
      title={t("checklist.title")}
      variant="secondary"
      onPress={() => openLink(`/projects/${project.id}/checklist`)}
      {...buttonProps}
    />
  );
};

export default ChecklistButton;
