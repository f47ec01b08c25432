import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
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

/** Rows, oldest first: `{id, instant, message}` or `{id, instant, unsentItem}`. */
const buildRows = (messages, unsentItems) => [
  ...messages.map((message) => ({ id: message.id, instant: message.sentAt, message })).reverse(),
  ...unsentItems.map((item) => ({ id: item.id, instant: item.createdAt, unsentItem: item })),
];

/** `messages` are newest first. Nearing the top loads the next page of `query`. */
const MessageList = ({ listRef, conversationId, query, messages = [], unsentItems }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const refreshControl = useRefreshControl();
  const [isNearBottom, setIsNearBottom] = useState(true);
  const rows = buildRows(messages, unsentItems);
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

  const renderRow = ({ item: row, index }) => (
    <MessageRow
      {...row}
      previousInstant={rows[index - 1]?.instant}
      isOldest={index === 0 && !query.hasNextPage}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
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
