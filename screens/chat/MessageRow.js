import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Text from "../../components/common/Text.js";
import { useColumnStyle } from "../../components/layout/ScreenFrame.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useNow } from "../../hooks/useNow.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { spacing } from "../../styles/index.js";
import { countCalendarDays } from "../../utils/format.js";
import MessageBubble from "./MessageBubble.js";
import UnsentBubble from "./UnsentBubble.js";

const DaySeparator = ({ instant }) => {
  const { t } = useTranslation();
  const { formatPattern, formatShortDate } = useFormat();
  const dayCount = Math.max(0, countCalendarDays(instant, useNow()));
  const relativeLabel = [t("chat.today"), t("chat.yesterday")][dayCount];
  return (
    <Text variant="label" role="heading" aria-level={2} style={styles.separator}>
      {relativeLabel ?? `${formatPattern(instant, "EEEE")} ${formatShortDate(instant)}`}
    </Text>
  );
};

/** A `message` or an `unsentItem`, under its date if it is the first of its day. */
const MessageRow = ({ id, instant, message, unsentItem, previousInstant, isOldest }) => {
  const columnStyle = useColumnStyle();
  const isFirstOfDay = previousInstant ? countCalendarDays(previousInstant, instant) > 0 : isOldest;
  return (
    <View style={[columnStyle, styles.row]}>
      {isFirstOfDay && <DaySeparator instant={instant} />}
      {message ? <MessageBubble message={message} /> : <UnsentBubble key={id} item={unsentItem} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  separator: { paddingVertical: spacing.md, textAlign: "center" },
});

// A new message rebuilds every row object, although the other rows keep their props.
export default memo(MessageRow);
