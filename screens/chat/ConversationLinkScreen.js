import { useIsWide } from "../../hooks/useIsWide.js";
import ChatScreen from "./ChatScreen.js";
import ConversationScreen from "./ConversationScreen.js";

/** The destination of /chat/:conversationId. */
const ConversationLinkScreen = ({ params }) =>
  useIsWide() ? (
    <ChatScreen params={params} />
  ) : (
    <ConversationScreen key={params.conversationId} conversationId={params.conversationId} />
  );

export default ConversationLinkScreen;
