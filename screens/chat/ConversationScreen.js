import { useEffect, useRef } from "react";
import Avatar from "../../components/common/Avatar.js";
import EmptyState from "../../components/common/EmptyState.js";
import Composer from "../../components/forms/Composer.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import QueryState, { hasUsableData } from "../../components/layout/QueryState.js";
import ScreenFrame from "../../components/layout/ScreenFrame.js";
import { useRouter } from "../../context/RouterContext.js";
import { useUnsentItems } from "../../context/SyncContext.js";
import { useComposerDraft } from "../../hooks/useComposerDraft.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_MESSAGE_LENGTH } from "../../rules/chat.js";
import { MAX_ATTACHMENTS } from "../../rules/files.js";
import { useConversation, useMessages, useSendDraft } from "../../services/queries/chat.js";
import { colors } from "../../styles/index.js";
import ClosedNotice from "./ClosedNotice.js";
import { describeContact } from "./describeContact.js";
import MessageList from "./MessageList.js";

const MessageComposer = ({ conversationId, onSent }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const sendDraft = useSendDraft(conversationId);
  const { isLoaded, draft, saveDraft } = useComposerDraft(conversationId);

  const handleSend = async (value) => {
    await sendDraft(value);
    // Not awaited: FlashList's scroll promise can stay pending, which would block the composer.
    onSent();
  };

  return (
    isLoaded && (
      <Composer
        label={t("chat.writeMessage")}
        draft={draft}
        onChange={saveDraft}
        onSend={handleSend}
        maxFiles={MAX_ATTACHMENTS}
        maxLength={MAX_MESSAGE_LENGTH}
        sendsOnEnter={isWide}
      />
    )
  );
};

const UnitButton = ({ unit }) => {
  const { t } = useTranslation();
  const { openLink } = useRouter();
  return (
    <HeaderButton
      isIconOnly
      icon="home-outline"
      label={t("chat.openUnit", { code: unit.code })}
      onPress={() => openLink(`/units/${unit.id}`)}
    />
  );
};

const ConversationScreen = ({ conversationId }) => {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);
  const messages = hasUsableData(messagesQuery) ? messagesQuery.data : undefined;
  const unsentItems = useUnsentItems(conversationId, messages);
  const { contact, closed } = hasUsableData(conversationQuery) ? conversationQuery.data : {};

  // A refusal usually means that the conversation closed while it was on screen.
  const { refetch } = conversationQuery;
  const refusedCount = unsentItems.filter((item) => item.status === "refused").length;
  useEffect(() => {
    if (refusedCount > 0) refetch();
  }, [refusedCount, refetch]);

  const renderFooter = () =>
    closed ? (
      <ClosedNotice contact={contact} />
    ) : (
      <MessageComposer
        conversationId={conversationId}
        onSent={() => listRef.current?.scrollToEnd({ animated: false })}
      />
    );

  const renderEmpty = () => (
    <EmptyState
      icon="chatbubble-outline"
      title={t("chat.noMessages")}
      message={contact && !closed && t("chat.noMessagesHint", { name: contact.fullName })}
    />
  );

  return (
    <ScreenFrame
      title={contact?.fullName ?? t("chat.title")}
      subtitle={contact && describeContact(t, contact)}
      leading={contact && <Avatar name={contact.fullName} color={colors.teal} />}
      actions={contact?.units.length === 1 && <UnitButton unit={contact.units[0]} />}
      isBusy={messagesQuery.isRefetching || messagesQuery.isFetchingNextPage}
      footer={contact && renderFooter()}
    >
      {messages?.length > 0 || unsentItems.length > 0 ? (
        <MessageList
          listRef={listRef}
          conversationId={conversationId}
          query={messagesQuery}
          messages={messages}
          unsentItems={unsentItems}
        />
      ) : (
        <QueryState query={messagesQuery}>{renderEmpty}</QueryState>
      )}
    </ScreenFrame>
  );
};

export default ConversationScreen;
