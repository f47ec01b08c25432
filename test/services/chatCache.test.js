import assert from "node:assert/strict";
import { test } from "node:test";
import {
  cacheNewMessage,
  cacheReadReceipt,
  evictOlderMessages,
} from "../../services/ChatCacheService.js";
import { buildQueryKey, createQueryClient } from "../../services/QueryService.js";

const ACCOUNT_KEY = buildQueryKey("/me");
const CONVERSATIONS_KEY = buildQueryKey("/conversations", { isPaged: true });
const MESSAGES_KEY = buildQueryKey("/conversations/second/messages", { isPaged: true });

const RECEIVED_MESSAGE = {
  id: "received",
  conversationId: "second",
  senderId: "manager",
  recipientId: "client",
  sentAt: "2027-01-11T15:00:00.000Z",
  readAt: null,
};
const OWN_MESSAGE = {
  ...RECEIVED_MESSAGE,
  id: "own",
  senderId: "client",
  recipientId: "manager",
  sentAt: "2027-01-11T15:01:00.000Z",
};

const buildPagedData = (...pages) => ({
  pages: pages.map((items) => ({ items, next: null })),
  pageParams: pages.map(() => null),
});

/** The cache of "client", who has two conversations without messages. */
const createCache = () => {
  const queryClient = createQueryClient();
  const conversations = [
    { id: "first", contact: { id: "representative" }, lastMessage: null, unreadCount: 0 },
    { id: "second", contact: { id: "manager" }, lastMessage: null, unreadCount: 0 },
  ];
  queryClient.setQueryData(ACCOUNT_KEY, { user: { id: "client" }, badges: { chat: 0 } });
  queryClient.setQueryData(CONVERSATIONS_KEY, buildPagedData(conversations));
  queryClient.setQueryData(MESSAGES_KEY, buildPagedData([]));
  return queryClient;
};

const getItems = (queryClient, queryKey) =>
  queryClient.getQueryData(queryKey).pages.flatMap((page) => page.items);

const listInvalidatedKeys = (queryClient) =>
  [ACCOUNT_KEY, CONVERSATIONS_KEY, MESSAGES_KEY].filter(
    (queryKey) => queryClient.getQueryState(queryKey).isInvalidated,
  );

test("a received message updates the messages, list and badge without a refetch", async () => {
  const queryClient = createCache();
  await cacheNewMessage(queryClient, RECEIVED_MESSAGE);
  const [{ id, unreadCount }] = getItems(queryClient, CONVERSATIONS_KEY);
  assert.deepEqual([id, unreadCount], ["second", 1]);
  assert.deepEqual(getItems(queryClient, MESSAGES_KEY), [RECEIVED_MESSAGE]);
  assert.equal(queryClient.getQueryData(ACCOUNT_KEY).badges.chat, 1);
  assert.deepEqual(listInvalidatedKeys(queryClient), []);
});

test("a response that overtakes socket events leaves each message once, in order", async () => {
  const queryClient = createCache();
  for (const message of [OWN_MESSAGE, RECEIVED_MESSAGE, OWN_MESSAGE]) {
    await cacheNewMessage(queryClient, message);
  }
  assert.deepEqual(getItems(queryClient, MESSAGES_KEY), [OWN_MESSAGE, RECEIVED_MESSAGE]);
});

test("a message in an unlisted conversation invalidates only the list", async () => {
  const queryClient = createCache();
  await cacheNewMessage(queryClient, { ...RECEIVED_MESSAGE, conversationId: "third" });
  assert.deepEqual(listInvalidatedKeys(queryClient), [CONVERSATIONS_KEY]);
});

test("a query invalidated by a reconnect stays invalidated after an update", async () => {
  const queryClient = createCache();
  await queryClient.invalidateQueries({ queryKey: MESSAGES_KEY });
  await cacheNewMessage(queryClient, RECEIVED_MESSAGE);
  assert.deepEqual(listInvalidatedKeys(queryClient), [MESSAGES_KEY]);
});

test("a response in flight does not overwrite a newer message", async () => {
  const queryClient = createCache();
  await Promise.all([
    queryClient.fetchQuery({
      queryKey: MESSAGES_KEY,
      queryFn: async () => buildPagedData([]),
      staleTime: 0,
    }),
    cacheNewMessage(queryClient, RECEIVED_MESSAGE),
  ]);
  assert.deepEqual(getItems(queryClient, MESSAGES_KEY), [RECEIVED_MESSAGE]);
});

test("the contact's receipt marks only the user's own messages as read", async () => {
  const queryClient = createCache();
  await cacheNewMessage(queryClient, RECEIVED_MESSAGE);
  await cacheNewMessage(queryClient, OWN_MESSAGE);
  const readAt = "2027-01-11T15:02:00.000Z";
  cacheReadReceipt(queryClient, {
    conversationId: "second",
    readerId: "manager",
    readAt,
    count: 1,
  });
  assert.deepEqual(getItems(queryClient, MESSAGES_KEY), [
    { ...OWN_MESSAGE, readAt },
    RECEIVED_MESSAGE,
  ]);
  assert.equal(queryClient.getQueryData(ACCOUNT_KEY).badges.chat, 1);
});

test("eviction keeps only the newest page", () => {
  const queryClient = createCache();
  queryClient.setQueryData(MESSAGES_KEY, buildPagedData([OWN_MESSAGE], [RECEIVED_MESSAGE]));
  evictOlderMessages(queryClient, "second");
  assert.deepEqual(getItems(queryClient, MESSAGES_KEY), [OWN_MESSAGE]);
});
