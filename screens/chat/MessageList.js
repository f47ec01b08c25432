import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../../components/common/IconButton.js";
import Text from "../../components/common/Text.js";
import { useColumnStyle } from "../../components/layout/ScreenFrame.js";
import { useRefreshControl } from "../../components/layout/useRefreshControl.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useMarkConversationRead } from "../../services/queries/chat.js";
import { colors, shadows, spacing } from "../../styles/index.js";
import { countCalendarDays } from "../../utils/format.js";
import MessageBubble from "./MessageBubble.js";
import UnsentBubble from "./UnsentBubble.js";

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

const DaySeparator = ({ instant }) => {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormat();
  const dayCount = Math.max(0, countCalendarDays(instant, useNow()));
  const relativeLabel = [t("chat.today"), t("chat.yesterday")][dayCount];
  return (
    <Text variant="label" role="heading" aria-level={2} style={styles.separator}>
      {relativeLabel ?? `${formatPattern(instant, "EEEE")} ${formatShortDate(instant)}`}
    </Text>
  );
};

/** `messages` are newest first. Nearing the top loads the next page of `query`. */
const MessageList = ({ listRef, conversationId, query, messages = [], unsentItems }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const columnStyle = useColumnStyle();
  const refreshControl = useRefreshControl();
  const [isNearBottom, setIsNearBottom] = useState(true);
  const rows = buildRows(messages, unsentItems);
  const unreadMessages = messages.filter(
    ({ recipientId, readAt }) => recipientId === user.id && !readAt,
  );
  useMarkConversationRead(conversationId, isNearBottom ? unreadMessages[0]?.id : undefined);

  const isFirstOfDay = (index) =>
    index === 0
      ? !query.hasNextPage
      : countCalendarDays(rows[index - 1].instant, rows[index].instant) > 0;

  const handleStartReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  };

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsNearBottom(distance <= layoutMeasurement.height * BOTTOM_THRESHOLD);
  };

  const renderRow = ({ item: row, index }) => (
    <View style={[columnStyle, styles.row]}>
      {isFirstOfDay(index) && <DaySeparator instant={row.instant} />}
      {row.message ? (
        <MessageBubble message={row.message} />
      ) : (
        <UnsentBubble key={row.id} item={row.unsentItem} />
      )}
    </View>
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
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  separator: { paddingVertical: spacing.md, textAlign: "center" },
  jumpButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});

export default MessageList;
