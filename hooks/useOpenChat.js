import { useRouter } from "../context/RouterContext.js";
import { useStartConversation } from "../services/queries/chat.js";
import { useIsWide } from "./useIsWide.js";

/** Opens a conversation, by its id or by its contact's user id. A wide screen keeps the list. */
export const useOpenChat = () => {
  const { openLink } = useRouter();
  const isWide = useIsWide();
  const startConversation = useStartConversation();
  const openConversation = (id) => openLink(isWide ? `/chat?conversationId=${id}` : `/chat/${id}`);
  return {
    openConversation,
    openContact: (userId) =>
      startConversation.mutate(userId, { onSuccess: ({ id }) => openConversation(id) }),
    isOpening: startConversation.isPending,
  };
};
