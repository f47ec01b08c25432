import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import IconButton from "../../components/common/IconButton.js";
import { useRefreshControl } from "../../components/layout/useRefreshControl.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useMarkConversationRead } from "../../services/queries/chat.js";
import { colors, shadows, spacing } from "../../styles/index.js";
import MessageRow from "./MessageRow.js";

// As a fraction of the viewport's height. Within it, the list follows new messages.
const BOTTOM_THRESHOLD = 0.3;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const NO_MESSAGES = [];

// Rows are oldest first, and are the props of MessageRow.
const buildMessageRows = (messages, hasOlderMessages) =>
  messages
    .map((message, index) => ({
      id: message.id,
      instant: message.sentAt,
      previousInstant: messages[index + 1]?.sentAt,
      isOldest: index === messages.length - 1 && !hasOlderMessages,
      message,
    }))
    .reverse();

const buildUnsentRows = (unsentItems, newestMessage) =>
  unsentItems.map((unsentItem, index) => ({
    id: unsentItem.id,
    instant: unsentItem.createdAt,
    previousInstant: unsentItems[index - 1]?.createdAt ?? newestMessage?.sentAt,
    isOldest: index === 0 && !newestMessage,
    unsentItem,
  }));

const getRowKey = (row) => row.id;
const renderRow = ({ item }) => <MessageRow {...item} />;

/** `messages` are newest first. Nearing the top loads the next page of `query`. */
const MessageList = ({ listRef, conversationId, query, messages = NO_MESSAGES, unsentItems }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const refreshControl = useRefreshControl();
  const [isNearBottom, setIsNearBottom] = useState(true);
  const messageRows = useMemo(
    () => buildMessageRows(messages, query.hasNextPage),
    [messages, query.hasNextPage],
  );
  const rows = [...messageRows, ...buildUnsentRows(unsentItems, messages[0])];
  const unreadMessages = messages.filter(
    ({ recipientId, readAt }) => recipientId === user.id && !readAt,
  );
  useMarkConversationRead(conversationId, isNearBottom ? unreadMessages[0]?.id : undefined);

  const handleStartReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearBottom(distance <= layoutMeasurement.height * BOTTOM_THRESHOLD);
  };

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={handleStartReached}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
      {!isNearBottom && (
        <IconButton
          icon="chevron-down"
          badgeCount={unreadMessages.length}
          label={t("chat.jumpToLatest")}
          onPress={() => listRef.current.scrollToEnd({ animated: false })}
          style={styles.jumpButton}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  jumpButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

export default MessageList;
