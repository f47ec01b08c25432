import { useState } from "react";
import Banner from "../../components/common/Banner.js";
import Button from "../../components/common/Button.js";
import SectionLabel from "../../components/common/SectionLabel.js";
import { useTranslation } from "../../hooks/useTranslation.js";

const GROUP_PAGE_SIZE = 50;
const MAX_LISTED_ROWS = 30;

/** Merges the entries that have the same column and message into `{column, message, rows}`. */
const groupEntries = (entries) => {
  const groups = new Map();
  for (const { row, column, message } of entries) {
    const key = `${column}\n${message}`;
    if (!groups.has(key)) groups.set(key, { key, column, message, rows: [] });
    groups.get(key).rows.push(row);
  }
  return [...groups.values()];
};

export const describeCells = (t, { rows, column }) =>
  t(rows.length > MAX_LISTED_ROWS ? "imports.manyCells" : "imports.cells", {
    column,
    count: rows.length,
    rows: rows.slice(0, MAX_LISTED_ROWS).join(", "),
    omittedCount: rows.length - MAX_LISTED_ROWS,
  });

/** Messages about single cells. `entries` are `{row, column, message}`. */
const CellMessages = ({ title, entries, tone }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(GROUP_PAGE_SIZE);
  const groups = groupEntries(entries);
  if (groups.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      {groups.slice(0, visibleCount).map((group) => (
        <Banner
          key={group.key}
          tone={tone}
          title={describeCells(t, group)}
          message={group.message}
        />
      ))}
      {groups.length > visibleCount && (
        <Button
          title={t("common.showMore")}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + GROUP_PAGE_SIZE)}
        />
      )}
    </>
  );
};

export default CellMessages;
