import ChatButton from "../../components/chat/ChatButton.js";
import Banner from "../../components/common/Banner.js";
import { useSession } from "../../context/SessionContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useContacts } from "../../services/queries/chat.js";

const MAX_SUGGESTED_CONTACTS = 2;

/** Replaces the composer of a closed conversation, and says whom to write to instead. */
const ClosedNotice = ({ contact }) => {
  const { t } = useTranslation();
  const { user, isStaff } = useSession();
  const teamQuery = useContacts(undefined, { enabled: !isStaff, staleTime: 0 });
  const title = t("chat.closedTitle", { name: contact.fullName });

  if (isStaff) {
    const messageKey = contact.active ? "chat.closedFormerClient" : "chat.closedInactiveClient";
    return <Banner title={title} message={t(messageKey)} />;
  }

  const getRank = ({ id }) => (id === user.repUserId ? 0 : 1);
  const team = teamQuery.data
    ?.filter(({ id }) => id !== contact.id)
    .sort((first, second) => getRank(first) - getRank(second));
  return (
    <Banner
      title={title}
      message={team && t(team.length > 0 ? "chat.closedClientMessage" : "chat.noTeam")}
    >
      {team?.slice(0, MAX_SUGGESTED_CONTACTS).map(({ id, fullName }) => (
        <ChatButton key={id} userId={id} name={fullName} />
      ))}
    </Banner>
  );
};

export default ClosedNotice;
