import { View } from "react-native";
import Avatar from "../../components/common/Avatar.js";
import Badge, { useBadgeLabel } from "../../components/common/Badge.js";
import Card from "../../components/common/Card.js";
import Tag from "../../components/common/Tag.js";
import Text from "../../components/common/Text.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { summarizeMessage } from "../../rules/chat.js";
import { colors, layout } from "../../styles/index.js";
import { countCalendarDays, joinDetails } from "../../utils/format.js";
import { describeContact } from "./describeContact.js";

const OUTBOX_TAGS = [
  { status: "refused", labelKey: "sync.refused", tone: "danger" },
  { status: "pending", labelKey: "sync.pending", tone: "warning" },
];

const describeLastMessage = (t, { lastMessage, contact }) => {
  if (!lastMessage) return t("chat.start");
  const summary = summarizeMessage(t, lastMessage);
  return lastMessage.senderId === contact.id ? summary : t("chat.ownSummary", { summary });
};

const useTimeLabel = (instant) => {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const now = useNow();
  if (!instant) return null;
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) return formatTime(instant);
  return dayCount === 1 ? t("chat.yesterday") : formatShortDate(instant);
};

const ConversationCard = ({ conversation, ...cardProps }) => {
  const { t } = useTranslation();
  const { id, contact, lastMessageAt, unreadCount } = conversation;
  const unsentItems = useUnsentItems(id);
  const tag = OUTBOX_TAGS.find(({ status }) => unsentItems.some((item) => item.status === status));
  const tagLabel = tag && t(tag.labelKey);
  const nameLabel = useBadgeLabel(contact.fullName, unreadCount);
  const timeLabel = useTimeLabel(lastMessageAt);
  const detail = describeContact(t, contact);
  const summary = describeLastMessage(t, conversation);

  return (
    <Card
      aria-label={joinDetails(nameLabel, detail, summary, timeLabel, tagLabel)}
      style={layout.row}
      {...cardProps}
    >
      <Avatar name={contact.fullName} color={contact.active ? colors.teal : colors.muted} />
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <Text variant="cardTitle" numberOfLines={1} style={layout.fill}>
            {contact.fullName}
          </Text>
          <Text variant="meta">{timeLabel}</Text>
        </View>
        <Text variant="meta" numberOfLines={1}>
          {detail}
        </Text>
        <View style={layout.tightRow}>
          <Text
            variant={unreadCount ? "strong" : "body"}
            color={lastMessageAt ? colors.ink : colors.teal}
            numberOfLines={1}
            style={layout.fill}
          >
            {summary}
          </Text>
          {tag && <Tag label={tagLabel} tone={tag.tone} />}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
};

export default ConversationCard;
