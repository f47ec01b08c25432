import { useCallback, useEffect, useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useTranslation } from "./useTranslation.js";

/**
 * A JSON value of the signed-in user that survives a restart. Local files stay in storage for as
 * long as the value mentions their ids.
 *
 * Returns:
 * - `isLoaded`: false until storage has been read; render no input before then
 * - `draft`: the value, or `initialValue` if there is none or it has another `version`
 * - `saveDraft(valueOrUpdater)` and `clearDraft()`: they update `draft` at once and never reject
 * - `errorMessage`: text to show while the latest value could not be stored
 *
 * @param name unique per draft, such as `handover-${unitId}`
 * @param options.version increase it when the value's shape changes
 * @param options.initialValue must keep its identity between renders
 */
export const useDraft = (name, { version, initialValue = null }) => {
  const { t } = useTranslation();
  const store = useServices().drafts.getStore(name, version);
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    store.loadValue();
  }, [store]);

  const saveDraft = useCallback(
    (update) =>
      store.saveValue(
        typeof update === "function" ? update(store.getState().value ?? initialValue) : update,
      ),
    [store, initialValue],
  );
  const clearDraft = useCallback(() => store.saveValue(null), [store]);

  return {
    isLoaded: state.isLoaded,
    draft: state.value ?? initialValue,
    errorMessage: state.hasWriteFailed ? t("errors.device_storage_full") : null,
    saveDraft,
    clearDraft,
  };
};
