import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { foldText } from "../../rules/text.js";
import Button from "../common/Button.js";
import CheckRow from "../common/CheckRow.js";
import EmptyState from "../common/EmptyState.js";
import SearchField from "../common/SearchField.js";
import Text from "../common/Text.js";
import QueryState, { hasUsableData } from "../layout/QueryState.js";
import SheetModal from "./SheetModal.js";

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTIONS = 50;

const matchesText = ({ label, detail = "" }, text) =>
  foldText(`${label} ${detail}`).includes(foldText(text.trim()));

/**
 * Picks among `options`, `{value, label, detail?}`, and calls `onSelect(option)` on each press.
 *
 * @param props.query the query that supplies the options, for its loading and error states
 * @param props.search from `useSearch`, when the server filters the options
 */
const SelectModal = ({
  options,
  selectedValues,
  multiple,
  query,
  search,
  onSelect,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const [localText, setLocalText] = useState("");
  const searchField = search?.field ?? { value: localText, onChange: setLocalText };
  const isSearchable = Boolean(search) || options.length > SEARCH_THRESHOLD;
  const matches = search ? options : options.filter((option) => matchesText(option, localText));
  const isLoaded = !query || hasUsableData(query);

  const handleClose = () => {
    setLocalText("");
    onClose();
  };

  const handleSelect = (option) => {
    onSelect(option);
    if (!multiple) handleClose();
  };

  return (
    <SheetModal
      header={isSearchable && <SearchField label={t("common.search")} {...searchField} />}
      footer={multiple && <Button title={t("common.done")} onPress={handleClose} />}
      onClose={handleClose}
      {...sheetProps}
    >
      {!isLoaded && <QueryState query={query} />}
      {isLoaded && matches.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={t(searchField.value ? "common.noMatches" : "common.noOptions")}
        />
      )}
      <View role={multiple ? "group" : "radiogroup"} aria-label={sheetProps.title}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <CheckRow
            key={String(option.value)}
            role={multiple ? "checkbox" : "radio"}
            label={option.label}
            detail={option.detail}
            value={selectedValues.includes(option.value)}
            onChange={() => handleSelect(option)}
          />
        ))}
      </View>
      {(matches.length > MAX_VISIBLE_OPTIONS || query?.hasNextPage) && (
        <Text variant="meta">{t("common.searchForMore")}</Text>
      )}
    </SheetModal>
  );
};

export default SelectModal;
