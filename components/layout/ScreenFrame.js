import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import { CompactButtonsContext } from "../common/CompactButtonsContext.js";
import OfflineStrip from "../sync/OfflineStrip.js";
import Header from "./Header.js";

/** The centred content column. `isFullWidth` suits tables and dashboards. */
export const useColumnStyle = (isFullWidth) => {
  const maxWidth = isFullWidth ? sizes.fullColumn : sizes.readingColumn;
  return [styles.column, useIsWide() && { maxWidth, paddingHorizontal: spacing.xl }];
};

/**
 * The header, offline strip, body and footer of a screen, kept above the keyboard.
 * Props other than those named go to Header. `footerVariant` is "card", or "ink" for steps.
 * `primaryAction` is in the header on a wide screen, and is the footer on a phone.
 */
const ScreenFrame = ({
  actions,
  primaryAction,
  footer,
  footerVariant = "card",
  isFullWidth,
  children,
  ...headerProps
}) => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const columnStyle = useColumnStyle(isFullWidth);
  const footerContent = footer || (!isWide && primaryAction);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Header
        columnStyle={columnStyle}
        actions={
          <>
            {actions}
            {isWide && primaryAction}
          </>
        }
        {...headerProps}
      />
      <OfflineStrip />
      <CompactButtonsContext value={isWide}>
        <View style={layout.fill}>{children}</View>
        <View style={[footerContent && styles[footerVariant], { paddingBottom: bottomInset }]}>
          {footerContent && <View style={[columnStyle, styles.footer]}>{footerContent}</View>}
        </View>
      </CompactButtonsContext>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", alignSelf: "center", paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
  card: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  ink: { backgroundColor: colors.ink },
});

export default ScreenFrame;
