import { useServices } from "../context/ServicesContext.js";
import { useDraft } from "./useDraft.js";

const EMPTY_DRAFT = { text: "", files: [] };

/**
 * The stored `{text, files, internal?}` in the composer of a conversation or case, whose id is its
 * outbox `queueKey`. `restoreItem` moves a refused outbox item back into the draft.
 */
export const useComposerDraft = (queueKey) => {
  const { outbox } = useServices();
  const { isLoaded, draft, saveDraft } = useDraft(`composer-${queueKey}`, {
    version: 1,
    initialValue: EMPTY_DRAFT,
  });

  const restoreItem = async (item) => {
    await saveDraft(({ text, files, internal }) => ({
      text: [item.body.text, text].filter(Boolean).join("\n"),
      files: [...item.files, ...files],
      // If either text is an internal note, the merged text must not go to the client.
      internal: item.body.internal || internal,
    }));
    await outbox.removeItem(item.id);
  };

  return { isLoaded, draft, saveDraft, restoreItem };
};
