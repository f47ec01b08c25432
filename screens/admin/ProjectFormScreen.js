import TextField from "../../components/common/TextField.js";
import SelectField from "../../components/forms/SelectField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useRouter } from "../../context/RouterContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { projectSchema } from "../../rules/projects.js";
import { useProject, useSaveProject, useTimeZones } from "../../services/queries/projects.js";
import { useStaff } from "../../services/queries/users.js";
import { formatTimeZone } from "../../utils/format.js";
import { buildRecordOptions } from "../../utils/lists.js";

const ProjectForm = ({ project }) => {
  const { t } = useTranslation();
  const { openLink, goBack } = useRouter();
  const timeZonesQuery = useTimeZones();
  const staffQuery = useStaff();
  const saveProject = useSaveProject(project.id);
  const form = useForm({
    schema: projectSchema,
    initialValues: project,
    onSubmit: (input) => saveProject.mutateAsync(input),
  });

  // The current values stay selectable: a time zone alias, or a manager since deactivated.
  const timeZones = [...new Set([project.timeZone, ...(timeZonesQuery.data ?? [])])].filter(
    Boolean,
  );
  const otherStaff = (staffQuery.data ?? []).filter(({ id }) => !project.managerIds.includes(id));

  const handleSaved = ({ id }) =>
    project.id ? goBack() : openLink(`/admin/projects/${id}`, { replace: true });

  return (
    <FormScreen form={form} title={project.name || t("adminProjects.new")} onSaved={handleSaved}>
      <TextField label={t("common.name")} autoCapitalize="words" {...form.getField("name")} />
      <TextField
        label={t("adminProjects.city")}
        autoCapitalize="words"
        {...form.getField("city")}
      />
      <SelectField
        label={t("adminProjects.timeZone")}
        hint={t("adminProjects.timeZoneHint")}
        query={timeZonesQuery}
        options={timeZones.map((value) => ({ value, label: formatTimeZone(value) }))}
        {...form.getField("timeZone")}
      />
      <TextField
        label={t("urgency.phone")}
        hint={t("urgency.phoneHint")}
        inputMode="tel"
        {...form.getField("emergencyPhone")}
      />
      <SelectField
        multiple
        label={t("adminProjects.managers")}
        placeholder={t("common.none")}
        query={staffQuery}
        options={buildRecordOptions([...project.managers, ...otherStaff], "fullName")}
        {...form.getField("managerIds")}
      />
    </FormScreen>
  );
};

const ProjectFormScreen = ({ params }) => {
  const { t } = useTranslation();
  const { getTimeZone } = useDevice();
  const { user, hasPermission } = useSession();
  // Without `reach.all`, the author reaches a new project only as one of its managers.
  const managers = hasPermission("reach.all") ? [] : [user];
  const blankProject = {
    name: "",
    city: "",
    timeZone: getTimeZone(),
    managers,
    managerIds: managers.map(({ id }) => id),
  };
  return (
    <RecordLoader title={t("projects.project")} query={useProject(params.projectId)}>
      {(project = blankProject) => <ProjectForm project={project} />}
    </RecordLoader>
  );
};

export default ProjectFormScreen;
