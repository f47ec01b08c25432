import { useServices } from "../../context/ServicesContext.js";
import { uploadLocalFile } from "../UploadService.js";
import { useApiMutation, useDeleteMutation, usePagedQuery, useRecordQuery } from "./apiHooks.js";

const NEWS_PATHS = ["/news"];

export const useNewsFeed = (projectId) => usePagedQuery("/news", { projectId });

/** Falls back to the feed's copy, so that an article opens at once, and offline. */
export const useNewsArticle = (id) => {
  const query = useRecordQuery("/news", id);
  const listedItem = useNewsFeed().data?.find((item) => item.id === id);
  return { ...query, data: query.data ?? listedItem };
};

export const useNewsItem = (id) => useRecordQuery("/news", id);

/** Creates or edits an item. `imageFile`, a local file, is uploaded first and replaces `imageKey`. */
export const useSaveNewsItem = (id) => {
  const services = useServices();
  return useApiMutation(async (api, { input, imageFile, onProgress }) => {
    const imageKey = imageFile
      ? await uploadLocalFile(services, imageFile, onProgress)
      : input.imageKey;
    const body = { ...input, imageKey };
    const newsItem = await (id ? api.patch(`/news/${id}`, body) : api.post("/news", body));
    if (imageFile) await services.storage.deleteFile(imageFile.id);
    return newsItem;
  }, NEWS_PATHS);
};

export const useDeleteNewsItem = (id) => useDeleteMutation("/news", id);
