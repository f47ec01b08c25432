import { useState } from "react";
import ProgressBar from "../../components/common/ProgressBar.js";
import TextField from "../../components/common/TextField.js";
import SelectField from "../../components/forms/SelectField.js";
import FormScreen from "../../components/layout/FormScreen.js";
import RecordLoader from "../../components/layout/RecordLoader.js";
import { useForm } from "../../hooks/useForm.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { newsItemSchema } from "../../rules/news.js";
import { useNewsItem, useSaveNewsItem } from "../../services/queries/news.js";
import { useProjects } from "../../services/queries/projects.js";
import { buildRecordOptions } from "../../utils/lists.js";
import NewsImageField from "./NewsImageField.js";

/** Without a `newsItem.id` it creates an item in one of `projects`. */
const NewsForm = ({ newsItem: { id, projectId, title = "", body = "", imageKey }, projects }) => {
  const { t } = useTranslation();
  const saveNewsItem = useSaveNewsItem(id);
  const [uploadFraction, setUploadFraction] = useState(0);
  const form = useForm({
    schema: newsItemSchema,
    initialValues: { projectId, title, body, image: imageKey ? { fileKey: imageKey } : null },
    buildInput: (values) => ({ ...values, imageKey: values.image?.fileKey ?? null }),
    onSubmit: (input, { image }) =>
      saveNewsItem.mutateAsync({
        input,
        imageFile: image?.localFile,
        onProgress: setUploadFraction,
      }),
  });

  return (
    <FormScreen
      form={form}
      title={t(id ? "news.edit" : "news.new")}
      submitTitle={t(id ? "common.save" : "news.publish")}
    >
      {!id && (
        <SelectField
          label={t("projects.project")}
          hint={t("news.audienceHint")}
          options={buildRecordOptions(projects)}
          {...form.getField("projectId")}
        />
      )}
      <TextField label={t("common.title")} {...form.getField("title")} />
      <TextField multiline rows={8} label={t("news.body")} {...form.getField("body")} />
      <NewsImageField {...form.getField("image", "imageKey")} />
      {form.isSubmitting && form.values.image?.localFile && (
        <ProgressBar percent={uploadFraction * 100} label={t("files.uploading")} />
      )}
    </FormScreen>
  );
};

const NewsFormScreen = ({ params: { newsId, projectId } }) => {
  const { t } = useTranslation();
  const newsItemQuery = useNewsItem(newsId);
  const projectsQuery = useProjects();

  if (newsId) {
    return (
      <RecordLoader title={t("news.edit")} query={newsItemQuery}>
        {(newsItem) => <NewsForm newsItem={newsItem} />}
      </RecordLoader>
    );
  }

  // With several projects none is preselected, because a notification cannot be recalled.
  const getInitialProjectId = (projects) =>
    projectId ?? (projects.length === 1 ? projects[0].id : null);
  return (
    <RecordLoader title={t("news.new")} query={projectsQuery}>
      {(projects) => (
        <NewsForm newsItem={{ projectId: getInitialProjectId(projects) }} projects={projects} />
      )}
    </RecordLoader>
  );
};

export default NewsFormScreen;
