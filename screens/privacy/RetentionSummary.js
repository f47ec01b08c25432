import { View } from "react-native";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors } from "../../styles/index.js";

/** What anonymizing deletes and keeps. The client and the administrator read the same text. */
const RetentionSummary = () => {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text variant="strong">{t("privacy.deletedLabel")}</Text>
        <Text color={colors.muted}>{t("privacy.deletedText")}</Text>
      </View>
      <View>
        <Text variant="strong">{t("privacy.keptLabel")}</Text>
        <Text color={colors.muted}>{t("privacy.keptText")}</Text>
      </View>
    </>
  );
};

export default RetentionSummary;
