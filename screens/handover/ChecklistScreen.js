import Banner from "../../components/common/Banner.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { checklistSchema } from "../../rules/handoverSchemas.js";
import { useChecklist, useSaveChecklist } from "../../services/queries/handover.js";
import { useProject } from "../../services/queries/projects.js";
import { NameSection, RoomSection } from "./ChecklistSections.js";

const ChecklistForm = ({ projectId, checklist }) => {
  const { t } = useTranslation();
  const { data: project } = useProject(projectId);
  const saveChecklist = useSaveChecklist(projectId);
  const form = useForm({
    schema: checklistSchema,
    initialValues: checklist,
    onSubmit: (input) => saveChecklist.mutateAsync(input),
  });

  return (
    <FormScreen form={form} title={t("checklist.title")} subtitle={project?.name}>
      <Banner tone="info" message={t("checklist.hint")} />
      <RoomSection form={form} />
      <NameSection kind="meter" title={t("checklist.meters")} {...form.getField("meters")} />
      <NameSection kind="key" title={t("handover.steps.keys")} {...form.getField("keys")} />
    </FormScreen>
  );
};

const ChecklistScreen = ({ params: { projectId } }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t("checklist.title")} query={useChecklist(projectId)}>
      {(checklist) => <ChecklistForm projectId={projectId} checklist={checklist} />}
    </RecordLoader>
  );
};

export default ChecklistScreen;
