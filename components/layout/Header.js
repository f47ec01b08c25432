import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout, sizes, spacing } from "../../styles/index.js";
import IconButton from "../common/IconButton.js";
import Spinner from "../common/Spinner.js";
import Text from "../common/Text.js";
import { useHasBackButton } from "./BackButtonContext.js";

/** The header is ink on a phone, and part of the page beside the side rail. */
export const useHeaderColors = () =>
  useIsWide()
    ? { background: colors.page, text: colors.ink, mutedText: colors.muted }
    : { background: colors.ink, text: colors.onInk, mutedText: colors.onInkMuted };

const Header = ({ title, subtitle, overline, leading, actions, isBusy, columnStyle }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const insets = useSafeAreaInsets();
  const headerColors = useHeaderColors();
  const hasBackButton = useHasBackButton();
  const isWide = useIsWide();

  return (
    <View
      style={[
        styles.header,
        isWide && styles.wideHeader,
        { borderTopWidth: insets.top, backgroundColor: headerColors.background },
      ]}
    >
      <View style={[layout.tightRow, styles.row, columnStyle]}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            color={headerColors.text}
            onPress={goBack}
            style={styles.backButton}
          />
        )}
        {leading}
        <View style={layout.fill}>
          {Boolean(overline) && (
            <Text variant="meta" color={headerColors.mutedText}>
              {overline}
            </Text>
          )}
          <Text
            variant={subtitle || overline ? "cardTitle" : "title"}
            role="heading"
            color={headerColors.text}
            numberOfLines={2}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" color={headerColors.mutedText} numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {isBusy && <Spinner isInline color={headerColors.mutedText} />}
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The status bar has light text, so it needs ink behind it on a tablet too.
  header: { borderTopColor: colors.ink },
  wideHeader: { paddingTop: spacing.sm },
  row: { minHeight: sizes.header, paddingVertical: spacing.md },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
});

export default Header;
