import { StyleSheet } from "react-native";
import { PALETTE } from "../rules/palette.js";

export const colors = {
  ...PALETTE,
  scrim: `${PALETTE.ink}8C`,
  transparent: "transparent",
};

/** Background and text colours of tags and banners. */
export const tones = {
  neutral: { background: colors.line, text: colors.lineText },
  success: { background: colors.tealTint, text: colors.tealText },
  warning: { background: colors.amberTint, text: colors.amberText },
  danger: { background: colors.redTint, text: colors.red },
  info: { background: colors.blueTint, text: colors.blueText },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { tag: 6, input: 8, card: 16, pill: 999 };

export const sizes = {
  touchTarget: 44,
  input: 48,
  thumbnail: 70,
  header: 68,
  heroOverlap: 56,
  wideBreakpoint: 900,
  sideRail: 236,
  wideButton: 200,
  listPane: 400,
  sheet: 480,
  readingColumn: 760,
  fullColumn: 1280,
};

export const shadows = { card: `0 0 6px ${PALETTE.ink}24` };
/** Longer than UIKit's animation for closing a modal or a picker. */
export const IOS_DISMISSAL_MS = 600;
export const ANIMATION_DURATION_MS = 250;
export const fonts = { medium: "Jost-Medium", bold: "Jost-Bold" };

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 27 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  meta: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17, color: colors.muted },
  metaStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
    color: colors.muted,
  },
});

/** Flex arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: "center", justifyContent: "center" },
  centerText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tightRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrapRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
});
