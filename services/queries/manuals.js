import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../context/ServicesContext.js";
import { uploadLocalFile } from "../UploadService.js";
import {
  useApiMutation,
  useDeleteMutation,
  useFullListQuery,
  useSaveMutation,
} from "./apiHooks.js";
import { useDiscardKeptCopies, useKeptFileKeys } from "./documents.js";

const MANUAL_PATHS = ["/manuals"];

/**
 * The manuals of every project in reach, each with `isKept`. Each fetched list discards the kept
 * copies of manuals that were deleted or are now out of reach.
 */
export const useManuals = () => {
  const query = useFullListQuery("/manuals");
  const keptFileKeys = useKeptFileKeys();
  const discardKeptCopies = useDiscardKeptCopies();

  const isListCurrent = query.isSuccess && query.isFetchedAfterMount;
  const obsoleteKeys = isListCurrent
    ? keptFileKeys.filter((key) => !query.data.some((manual) => manual.fileKey === key))
    : [];
  const discardObsoleteCopies = useEffectEvent(() => discardKeptCopies(obsoleteKeys));
  useEffect(() => {
    if (obsoleteKeys.length > 0) discardObsoleteCopies();
  }, [obsoleteKeys.length]);

  const markKept = (manual) => ({ ...manual, isKept: keptFileKeys.includes(manual.fileKey) });
  return { ...query, data: query.data?.map(markKept) };
};

export const useUploadManual = () => {
  const services = useServices();
  return useApiMutation(async (api, { projectId, title, file, onProgress }) => {
    const fileKey = await uploadLocalFile(services, file, onProgress);
    await api.post("/manuals", { projectId, title, fileKey });
    await services.storage.deleteFile(file.id);
  }, MANUAL_PATHS);
};

export const useRenameManual = (id) => useSaveMutation("/manuals", id);

export const useDeleteManual = (id) => useDeleteMutation("/manuals", id);
