import { useSession } from "../../context/SessionContext.js";
import { useOpenChat } from "../../hooks/useOpenChat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import Button from "../common/Button.js";

/** Opens the conversation with the user `userId`. It renders nothing without `chat.use`. */
const ChatButton = ({ userId, name }) => {
  const { t } = useTranslation();
  const { user, hasPermission } = useSession();
  const { openContact, isOpening } = useOpenChat();
  if (!hasPermission("chat.use") || userId === user.id) return null;
  return (
    <Button
      title={t("chat.writeTo", { name })}
      icon="chatbubble-outline"
      variant="secondary"
      loading={isOpening}
      onPress={() => openContact(userId)}
    />
  );
};

export default ChatButton;
