import { buildQueryKey, refreshQueries } from "./QueryService.js";

const ACCOUNT_KEY = buildQueryKey("/me");
const CONVERSATIONS_KEY = buildQueryKey("/conversations", { isPaged: true });

const buildMessagesKey = (conversationId) =>
  buildQueryKey(`/conversations/${conversationId}/messages`, { isPaged: true });

const findItem = (data, id) =>
  data.pages.flatMap((page) => page.items).find((item) => item.id === id);

const mapPages = (data, mapItems) => ({
  ...data,
  pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
});

/**
 * Replaces the data of `query` with `update(data)`. It refetches only if `update` returns undefined,
 * or if the query was invalidated or fetching, because its data can then miss other changes.
 */
const updateQuery = async (queryClient, query, update) => {
  const wasFetching = query.state.fetchStatus === "fetching";
  // The response in flight would overwrite the update.
  if (wasFetching) await Promise.allSettled([query.promise]);

  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const updatedData = data && update(data);
  queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
  if (!updatedData || isInvalidated || wasFetching) {
    await refreshQueries(queryClient, { queryKey: query.queryKey, exact: true });
  }
};

const updateQueries = (queryClient, queryKey, update) => {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  return Promise.all(queries.map((query) => updateQuery(queryClient, query, update)));
};

const adjustChatBadge = (queryClient, userId, delta) => {
  const account = queryClient.getQueryData(ACCOUNT_KEY);
  if (account && account.user.id !== userId) return;
  // A response in flight can already include the change, and a delta is not idempotent.
  if (queryClient.isFetching({ queryKey: ACCOUNT_KEY })) {
    refreshQueries(queryClient, { queryKey: ACCOUNT_KEY });
    return;
  }
  updateQueries(queryClient, ACCOUNT_KEY, (data) => ({
    ...data,
    badges: { ...data.badges, chat: Math.max(0, data.badges.chat + delta) },
  }));
};

// The response to a send can overtake the socket event of an earlier message.
const insertNewestFirst = (messages, message) => [
  ...messages.filter(({ sentAt }) => sentAt > message.sentAt),
  message,
  ...messages.filter(({ sentAt }) => sentAt <= message.sentAt),
];

const addToMessages = (data, message) =>
  findItem(data, message.id)
    ? data
    : mapPages(data, (items, index) => (index === 0 ? insertNewestFirst(items, message) : items));

/** Returns undefined if the message's conversation is not among the loaded pages. */
const addToConversations = (data, message) => {
  const previous = findItem(data, message.conversationId);
  if (!previous) return undefined;
  if (previous.lastMessage?.id === message.id || previous.lastMessage?.sentAt > message.sentAt) {
    return data;
  }
  const conversation = {
    ...previous,
    lastMessage: message,
    lastMessageAt: message.sentAt,
    unreadCount: previous.unreadCount + (message.senderId === previous.contact.id ? 1 : 0),
  };
  return mapPages(data, (items, index) => {
    const otherItems = items.filter(({ id }) => id !== conversation.id);
    return index === 0 ? [conversation, ...otherItems] : otherItems;
  });
};

const applyReceiptToMessage = (message, { readerId, readAt }) =>
  message?.recipientId === readerId && !message.readAt && message.sentAt <= readAt
    ? { ...message, readAt }
    : message;

const applyReceiptToConversation = (conversation, receipt) =>
  conversation.id === receipt.conversationId
    ? {
        ...conversation,
        lastMessage: applyReceiptToMessage(conversation.lastMessage, receipt),
        unreadCount: receipt.readerId === conversation.contact.id ? conversation.unreadCount : 0,
      }
    : conversation;

/** Applies `message.new`. The user's own message also arrives here as the response to its send. */
export const cacheNewMessage = (queryClient, message) => {
  const messagesKey = buildMessagesKey(message.conversationId);
  adjustChatBadge(queryClient, message.recipientId, 1);
  return Promise.all([
    updateQueries(queryClient, messagesKey, (data) => addToMessages(data, message)),
    updateQueries(queryClient, CONVERSATIONS_KEY, (data) => addToConversations(data, message)),
  ]);
};

/** Applies `message.read`, for the reader and for the sender. */
export const cacheReadReceipt = (queryClient, receipt) => {
  updateQueries(queryClient, buildMessagesKey(receipt.conversationId), (data) =>
    mapPages(data, (items) => items.map((item) => applyReceiptToMessage(item, receipt))),
  );
  updateQueries(queryClient, CONVERSATIONS_KEY, (data) =>
    mapPages(data, (items) => items.map((item) => applyReceiptToConversation(item, receipt))),
  );
  adjustChatBadge(queryClient, receipt.readerId, -receipt.count);
};

/** Keeps only the newest page, because react-query refetches every cached page in sequence. */
export const evictOlderMessages = (queryClient, conversationId) => {
  const queryKey = buildMessagesKey(conversationId);
  if (queryClient.getQueryData(queryKey)?.pages.length > 1) {
    updateQueries(queryClient, queryKey, ({ pages, pageParams }) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    }));
  }
};
