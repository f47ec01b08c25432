import { useState } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSocketEvents } from "../../context/SyncContext.js";
import { useApiMutation } from "./apiHooks.js";

/** Sends `{asset, options}`: a picked file and the fields of POST /admin/imports. */
export const useSendImport = () => {
  const device = useDevice();
  const { storage } = useServices();
  const [progress, setProgress] = useState(0);
  useSocketEvents((event, data) => event === "import.progress" && setProgress(data.fraction));

  const mutation = useApiMutation(async (api, { asset, options }) => {
    const file = { id: device.createId(), name: asset.name, mime: "application/octet-stream" };
    setProgress(0);
    await storage.saveFile(file.id, asset.uri);
    try {
      const fields = Object.fromEntries(
        Object.entries({ ...options, name: asset.name }).map(([key, value]) => [
          key,
          String(value ?? ""),
        ]),
      );
      return await api.postFile("/admin/imports", await storage.getFormPart(file), { fields });
    } finally {
      await storage.deleteFile(file.id);
    }
  });
  return { ...mutation, progress };
};
