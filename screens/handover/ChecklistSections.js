import Card from "../../components/common/Card.js";
import ErrorBanner from "../../components/common/ErrorBanner.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import ChecklistEntryList from "./ChecklistEntryList.js";

export const RoomSection = ({ form }) => {
  const { t } = useTranslation();
  const { value: rooms, onChange, error } = form.getField("rooms");

  const renderRoom = (row, index) => {
    const itemsField = form.getField(`rooms[${index}].items`);
    return (
      <Card>
        {row}
        <ErrorBanner message={itemsField.error} />
        <ChecklistEntryList
          kind="item"
          entries={rooms[index].items}
          onChange={itemsField.onChange}
        />
      </Card>
    );
  };

  return (
    <>
      <SectionLabel>{t("checklist.rooms")}</SectionLabel>
      <ErrorBanner message={error} />
      <ChecklistEntryList
        kind="room"
        entries={rooms}
        onChange={onChange}
        renderEntry={renderRoom}
      />
    </>
  );
};

/** Edits `value`, a list of names. `kind` is "meter" or "key". */
export const NameSection = ({ kind, title, value, onChange }) => (
  <>
    <SectionLabel>{title}</SectionLabel>
    <Card>
      <ChecklistEntryList
        kind={kind}
        entries={value.map((name) => ({ name }))}
        onChange={(entries) => onChange(entries.map((entry) => entry.name))}
      />
    </Card>
  </>
);
