import { View } from "react-native";
import ExpandablePhoto from "../../components/files/ExpandablePhoto.js";
import PdfLink from "../../components/files/PdfLink.js";
import VideoPlayer from "../../components/files/VideoPlayer.js";
import { useSession } from "../../context/SessionContext.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { getFileKind } from "../../rules/files.js";
import { colors } from "../../styles/index.js";
import { joinDetails } from "../../utils/format.js";
import Bubble, { bubbleStyles } from "./Bubble.js";

const MessagePhoto = ({ file }) => (
  <ExpandablePhoto fileKey={file.fileKey} name={file.name} style={bubbleStyles.photo} />
);

const MessagePdf = ({ file }) => (
  <View style={bubbleStyles.document}>
    <PdfLink file={file} />
  </View>
);

const ATTACHMENT_COMPONENTS = { image: MessagePhoto, video: VideoPlayer, pdf: MessagePdf };
const SENT_STATUS = { labelKey: "chat.sent", icon: "checkmark" };
const READ_STATUS = { labelKey: "chat.read", icon: "checkmark-done", iconColor: colors.teal };

const MessageBubble = ({ message: { senderId, text, attachment, sentAt, readAt } }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isOwn = senderId === useSession().user.id;
  const { labelKey, ...iconProps } = readAt ? READ_STATUS : SENT_STATUS;
  const Attachment = attachment && ATTACHMENT_COMPONENTS[getFileKind(attachment.mime)];

  return (
    <Bubble
      isOwn={isOwn}
      text={text}
      caption={joinDetails(formatTime(sentAt), isOwn && t(labelKey))}
      {...(isOwn && iconProps)}
    >
      {/* The key resets the player's state when FlashList recycles the row. */}
      {Attachment && <Attachment key={attachment.fileKey} file={attachment} />}
    </Bubble>
  );
};

export default MessageBubble;
