import { EMPTY_DRAFT } from "../../components/forms/Composer.js";
import { useDraft } from "../../hooks/useDraft.js";

/** The `{text, files}` in the composer of a conversation. */
export const useMessageDraft = (conversationId) =>
  useDraft(`message-${conversationId}`, { version: 1, initialValue: EMPTY_DRAFT });
