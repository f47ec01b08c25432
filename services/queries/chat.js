import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { evictOlderMessages } from "../ChatCacheService.js";
import { useApiMutation, usePagedQuery, useRecordQuery } from "./apiHooks.js";

const getConversationPath = (conversationId) =>
  `/conversations/${encodeURIComponent(conversationId)}`;

export const useConversations = (q) => usePagedQuery("/conversations", { q });
export const useContacts = (q, options) => usePagedQuery("/conversations/contacts", { q }, options);

/** Falls back to the list's copy, so that a conversation opens at once, and offline. */
export const useConversation = (id) => {
  const query = useRecordQuery("/conversations", id);
  const listedConversation = useConversations().data?.find((item) => item.id === id);
  return { ...query, data: query.data ?? listedConversation };
};

export const useStartConversation = () =>
  useApiMutation(
    (api, withUserId) => api.post("/conversations", { withUserId }),
    ["/conversations"],
  );

/** The loaded messages, newest first. */
export const useMessages = (conversationId) => {
  const { queryClient } = useServices();
  useEffect(
    () => () => evictOlderMessages(queryClient, conversationId),
    [queryClient, conversationId],
  );
  return usePagedQuery(`${getConversationPath(conversationId)}/messages`);
};

/** Returns `({text, files})`, which queues one message per file. The last carries the text. */
export const useSendDraft = (conversationId) => {
  const device = useDevice();
  const { outbox } = useServices();

  const queueMessage = (file, text) => {
    const id = device.createId();
    return outbox.addItem({
      id,
      kind: "message",
      queueKey: conversationId,
      path: `${getConversationPath(conversationId)}/messages`,
      body: { id, text, fileKey: file?.id },
      files: file ? [file] : [],
    });
  };

  return async ({ text, files }) => {
    for (const file of files.slice(0, -1)) await queueMessage(file);
    await queueMessage(files.at(-1), text.trim());
  };
};

/** Marks the conversation read for each `newestUnreadId`, while its screen is in view. */
export const useMarkConversationRead = (conversationId, newestUnreadId) => {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canMarkRead = isOnline && isFocused && isForeground;

  useEffect(() => {
    if (!canMarkRead || !newestUnreadId) return;
    // message.read updates the cache. After a failure, the next message or visit tries again.
    api.post(`${getConversationPath(conversationId)}/read`).catch(() => {});
  }, [api, conversationId, canMarkRead, newestUnreadId]);
};
