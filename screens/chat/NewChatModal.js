import SelectModal from "../../components/modals/SelectModal.js";
import { useSearch } from "../../hooks/useSearch.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { useContacts } from "../../services/queries/chat.js";
import { describeContact } from "./describeContact.js";

/** Searches the user's contacts, and calls `onSelect(userId)`. Mount it to open it. */
const NewChatModal = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const search = useSearch();
  const query = useContacts(search.q);
  const options = (query.data ?? []).map((contact) => ({
    value: contact.id,
    label: contact.fullName,
    detail: describeContact(t, contact),
  }));
  return (
    <SelectModal
      visible
      title={t("chat.new")}
      query={query}
      search={search}
      options={options}
      selectedValues={[]}
      onSelect={(option) => onSelect(option.value)}
      onClose={onClose}
    />
  );
};

export default NewChatModal;
