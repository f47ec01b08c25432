import {
  Animated,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnimatedNumber } from "../../hooks/useAnimatedNumber.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, radii, sizes, spacing } from "../../styles/index.js";
import { CompactButtonsContext } from "../common/CompactButtonsContext.js";
import IconButton from "../common/IconButton.js";
import Text from "../common/Text.js";
import BaseModal from "./BaseModal.js";

const SheetPanel = ({ title, header, footer, onClose, children }) => {
  const { t } = useTranslation();
  const translateY = useAnimatedNumber(0, spacing.xxl);
  return (
    <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon="close-circle-outline"
          size={28}
          color={colors.ink}
          label={t("common.close")}
          onPress={onClose}
        />
      </View>
      {header && <View style={styles.section}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.section}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.section}>{footer}</View>}
    </Animated.View>
  );
};

/** A floating sheet. Its children scroll between the fixed `header` and `footer`. */
const SheetModal = ({ visible, opensSystemPicker, ...panelProps }) => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { title, onClose } = panelProps;
  return (
    <BaseModal
      visible={visible}
      transparent
      opensSystemPicker={opensSystemPicker}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.frame,
            isWide && layout.center,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <CompactButtonsContext value={false}>
            <SheetPanel {...panelProps} />
          </CompactButtonsContext>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
    </BaseModal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: "center", justifyContent: "flex-end", padding: spacing.lg },
  panel: {
    zIndex: 1,
    width: "100%",
    maxWidth: sizes.sheet,
    flexShrink: 1,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.sm,
    paddingRight: spacing.md,
    paddingLeft: spacing.md + sizes.touchTarget,
  },
  title: { flex: 1, paddingVertical: spacing.sm, textAlign: "center" },
  scroll: { flexGrow: 0 },
  section: { gap: spacing.md, paddingVertical: spacing.md / 2, paddingHorizontal: spacing.xl },
});

export default SheetModal;
