import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import NoMatches from "../../components/common/NoMatches.js";
import SearchField from "../../components/common/SearchField.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ListScreen from "../../components/layout/ListScreen.js";
import QueryState, { hasUsableData } from "../../components/layout/QueryState.js";
import SplitView from "../../components/layout/SplitView.js";
import { useSession } from "../../context/SessionContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useModal } from "../../hooks/useModal.js";
import { useOpenChat } from "../../hooks/useOpenChat.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useContacts, useConversations } from "../../services/queries/chat.js";
import ConversationCard from "./ConversationCard.js";
import ConversationScreen from "./ConversationScreen.js";
import NewChatModal from "./NewChatModal.js";

/** Appends a row for each of `contacts` who has no conversation yet. */
const appendContactRows = (conversations, contacts = []) => [
  ...conversations,
  ...contacts
    .filter(({ id }) => !conversations.some(({ contact }) => contact.id === id))
    .map((contact) => ({ id: contact.id, contact, isUnstarted: true })),
];

/** Staff search their clients for a new chat. A client has few contacts, so all are listed. */
const ChatScreen = ({ params: { conversationId } }) => {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const isWide = useIsWide();
  const search = useSearch();
  const newChatModal = useModal();
  const query = useConversations(search.q);
  const teamQuery = useContacts(undefined, { enabled: !isStaff });
  const { openConversation, openContact } = useOpenChat();
  const conversations = hasUsableData(query) ? query.data : undefined;

  const renderEmpty = () => {
    if (search.q) return <NoMatches />;
    const emptyProps = { icon: "chatbubbles-outline", title: t("chat.emptyTitle") };
    return isStaff ? (
      <EmptyState {...emptyProps} message={t("chat.emptyStaffMessage")}>
        <Button title={t("chat.start")} onPress={newChatModal.open} />
      </EmptyState>
    ) : (
      <QueryState query={teamQuery}>
        {() => <EmptyState {...emptyProps} message={t("chat.noTeam")} />}
      </QueryState>
    );
  };

  return (
    <SplitView
      detail={
        conversationId && (
          <ConversationScreen key={conversationId} conversationId={conversationId} />
        )
      }
      placeholder={<EmptyState icon="chatbubbles-outline" title={t("chat.chooseConversation")} />}
    >
      <ListScreen
        title={t("chat.title")}
        actions={
          isStaff && (
            <HeaderButton
              isIconOnly
              icon="create-outline"
              label={t("chat.new")}
              onPress={newChatModal.open}
            />
          )
        }
        query={query}
        items={
          isStaff
            ? conversations
            : conversations && appendContactRows(conversations, teamQuery.data)
        }
        header={isStaff && <SearchField label={t("chat.search")} {...search.field} />}
        renderItem={(row) => (
          <ConversationCard
            conversation={row}
            isSelected={isWide && row.id === conversationId}
            onPress={() =>
              row.isUnstarted ? openContact(row.contact.id) : openConversation(row.id)
            }
          />
        )}
        empty={renderEmpty()}
      />
      {newChatModal.visible && <NewChatModal onSelect={openContact} onClose={newChatModal.close} />}
    </SplitView>
  );
};

export default ChatScreen;
