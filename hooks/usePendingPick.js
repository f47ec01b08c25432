import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../context/DeviceContext.js";
import { useRouter } from "../context/RouterContext.js";
import { useServices } from "../context/ServicesContext.js";
import { importAsset } from "../services/PickerService.js";
import { getErrorMessage } from "../utils/errors.js";
import { showErrorToast } from "../utils/toasts.js";
import { useDraft } from "./useDraft.js";
import { useTranslation } from "./useTranslation.js";

// Android can end the app while the camera is open, and then delivers the photo to the next start.
// The pick in progress is stored as `{link, recoveryKey, kinds}`, and gains `files` on recovery.
const usePendingPick = () => useDraft("pending-pick", { version: 1 });

/**
 * Returns `trackPick(pickAssets)`, which runs a picker so that its result can be recovered. Files
 * recovered for this screen and `recoveryKey` go to `onRecover`.
 */
export const usePickTracking = ({ recoveryKey, kinds, onRecover }) => {
  const device = useDevice();
  const { getCurrentLink } = useRouter();
  const { draft: pick, saveDraft, clearDraft } = usePendingPick();

  const claimFiles = useEffectEvent(() => {
    if (pick.link !== getCurrentLink()) return;
    onRecover(pick.files);
    clearDraft();
  });
  useEffect(() => {
    if (pick?.files && pick.recoveryKey === recoveryKey) claimFiles();
  }, [pick, recoveryKey]);

  return async (pickAssets) => {
    if (!device.pickers.recoverAssets) return pickAssets();
    await saveDraft({ link: getCurrentLink(), recoveryKey, kinds });
    return pickAssets().finally(clearDraft);
  };
};

/** At start, imports the result of an interrupted pick and reopens the screen that asked for it. */
export const usePickRecovery = () => {
  const { t } = useTranslation();
  const device = useDevice();
  const { storage } = useServices();
  const { openLink, getCurrentLink } = useRouter();
  const { isLoaded, draft: pick, saveDraft, clearDraft } = usePendingPick();

  const recoverPick = useEffectEvent(async () => {
    if (!pick || pick.files) return;
    const files = [];
    try {
      for (const asset of await device.pickers.recoverAssets()) {
        files.push(await importAsset({ device, storage }, asset, pick.kinds));
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error, t));
    }
    await (files.length > 0 ? saveDraft({ ...pick, files }) : clearDraft());
    if (pick.link !== getCurrentLink()) openLink(pick.link);
  });
  useEffect(() => {
    if (isLoaded) recoverPick();
  }, [isLoaded]);
};
