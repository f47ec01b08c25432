import { StyleSheet, View } from "react-native";
import Card from "../../components/common/Card.js";
import Text from "../../components/common/Text.js";
import AttachmentList from "../../components/files/AttachmentList.js";
import LocalFileList from "../../components/files/LocalFileList.js";
import Icon from "../../components/icons/Icon.js";
import OutboxStatus from "../../components/sync/OutboxStatus.js";
import { useSession } from "../../context/SessionContext.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useComposerDraft } from "../../hooks/useComposerDraft.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { describeCaseEvent } from "../../rules/caseEvents.js";
import { colors, layout, radii, spacing } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";

const InternalNoteLabel = () => {
  const { t } = useTranslation();
  return (
    <View style={layout.tightRow}>
      <Icon name="lock-closed-outline" size={14} color={colors.amberText} />
      <Text variant="metaStrong" color={colors.amberText} style={layout.shrink}>
        {t("caseNotes.hidden")}
      </Text>
    </View>
  );
};

const TimelineEntry = ({
  title,
  detail,
  text,
  dotColor = colors.teal,
  isInternal,
  isLast,
  children,
}) => (
  <View role="listitem" style={styles.entry}>
    <View style={styles.track}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      {!isLast && <View style={styles.line} />}
    </View>
    <View
      style={[
        layout.fill,
        layout.tightStack,
        isInternal && styles.note,
        !isLast && styles.entryGap,
      ]}
    >
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="meta">{detail}</Text>
      </View>
      {isInternal && <InternalNoteLabel />}
      {Boolean(text) && <Text selectable>{text}</Text>}
      {children}
    </View>
  </View>
);

const CaseTimeline = ({ caseRecord: { id, events } }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { user } = useSession();
  const { restoreItem } = useComposerDraft(id);
  const unsentItems = useUnsentItems(id, events);
  const lastId = (unsentItems.at(-1) ?? events.at(-1)).id;

  return (
    <Card role="list" style={styles.card}>
      {events.map((event) => (
        <TimelineEntry
          key={event.id}
          title={describeCaseEvent(t, event)}
          detail={joinDetails(
            formatDateTime(event.at),
            event.authorId === user.id ? t("common.you") : event.authorName,
          )}
          text={event.text}
          isInternal={event.internal}
          isLast={event.id === lastId}
        >
          <AttachmentList attachments={event.attachments} />
        </TimelineEntry>
      ))}
      {unsentItems.map((item) => (
        <TimelineEntry
          key={item.id}
          title={t("sync.pending")}
          detail={formatDateTime(item.createdAt)}
          text={item.body.text}
          isInternal={item.body.internal}
          dotColor={colors.amber}
          isLast={item.id === lastId}
        >
          <LocalFileList files={item.files} />
          <OutboxStatus item={item} onEdit={() => restoreItem(item)} />
        </TimelineEntry>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0 },
  entry: { flexDirection: "row", gap: spacing.md },
  entryGap: { marginBottom: spacing.lg },
  note: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.amberTint },
  track: { alignItems: "center" },
  dot: {
    width: spacing.md,
    height: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.line },
});

export default CaseTimeline;
