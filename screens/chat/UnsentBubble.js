import { StyleSheet, View } from "react-native";
import FileLabel from "../../components/files/FileLabel.js";
import LocalImage from "../../components/files/LocalImage.js";
import OutboxStatus from "../../components/sync/OutboxStatus.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useComposerDraft } from "../../hooks/useComposerDraft.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getFileKind } from "../../rules/files.js";
import { useConversation } from "../../services/queries/chat.js";
import { spacing } from "../../styles/index.js";
import Bubble, { bubbleStyles } from "./Bubble.js";

const LocalAttachment = ({ file }) =>
  getFileKind(file.mime) === "image" ? (
    <LocalImage file={file} style={bubbleStyles.photo} />
  ) : (
    <FileLabel file={file} />
  );

/** Edit moves the message back into the composer, which a closed conversation does not have. */
const RefusedStatus = ({ item }) => {
  const { restoreItem } = useComposerDraft(item.queueKey);
  const conversation = useConversation(item.queueKey).data;
  const hasComposer = Boolean(conversation) && !conversation.closed;
  return <OutboxStatus item={item} onEdit={hasComposer ? () => restoreItem(item) : undefined} />;
};

/** A message that is still in the outbox. */
const UnsentBubble = ({ item }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [file] = item.files;
  const isRefused = item.status === "refused";
  // The first attempt at a text is brief, and a status line for it would only flicker.
  const showsStatus = Boolean(file) || isRefused || !isOnline || item.failureCount > 0;

  return (
    <>
      <Bubble
        isOwn
        text={item.body.text}
        caption={t(isRefused ? "sync.refused" : "sync.pending")}
        icon={isRefused ? "alert-circle-outline" : "time-outline"}
      >
        {file && <LocalAttachment file={file} />}
      </Bubble>
      {showsStatus && (
        <View style={styles.status}>
          {isRefused ? <RefusedStatus item={item} /> : <OutboxStatus item={item} />}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  status: { alignSelf: "flex-end", maxWidth: "85%", gap: spacing.xs, paddingTop: spacing.xs },
});

export default UnsentBubble;
