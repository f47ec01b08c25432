import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { colors } from "../../styles/index.js";

export const ICON_FONT = Ionicons.font;

/** A decorative Ionicons glyph. The control around it carries the label. */
const Icon = ({ name, size = 22, color = colors.teal }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default memo(Icon);
