import { View } from "react-native";
import { useHardwareBack } from "../../hooks/useHardwareBack.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout } from "../../styles/index.js";
import IconButton from "../common/IconButton.js";
import Text from "../common/Text.js";

/** The content of an ink footer: a back button, a summary, and the next action as its child. */
const StepFooter = ({ title, detail, onBack, children }) => {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <View style={layout.row}>
      {onBack && (
        <IconButton
          icon="arrow-back-circle-outline"
          size={40}
          color={colors.onInk}
          label={t("common.previousStep")}
          onPress={onBack}
        />
      )}
      <View style={layout.fill}>
        {Boolean(title) && (
          <Text variant="strong" color={colors.onInk}>
            {title}
          </Text>
        )}
        {Boolean(detail) && (
          <Text variant="meta" color={colors.onInkMuted}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

export default StepFooter;
