import { ActivityIndicator, StyleSheet } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, spacing } from "../../styles/index.js";

const Spinner = ({ color = colors.teal, isInline = false }) => {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={color}
      size={isInline ? "small" : "large"}
      style={!isInline && styles.block}
    />
  );
};

const styles = StyleSheet.create({ block: { padding: spacing.xxl } });

export default Spinner;
