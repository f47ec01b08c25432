import { useState } from "react";
import { StyleSheet } from "react-native";
import Button from "../../components/common/Button.js";
import { useTranslation } from "../../hooks/useTranslation.js";

/** Renders `children(visibleRows)`, with a button that reveals the rows past `collapsedCount`. */
const ExpandableRows = ({ rows, collapsedCount, children }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {children(isExpanded ? rows : rows.slice(0, collapsedCount))}
      {rows.length > collapsedCount && (
        <Button
          variant="plain"
          aria-expanded={isExpanded}
          title={isExpanded ? t("reports.showFewer") : t("reports.showAll", { total: rows.length })}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.button}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: "center" } });

export default ExpandableRows;
