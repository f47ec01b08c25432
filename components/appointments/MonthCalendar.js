import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { WEEKDAYS } from "../../rules/slotRanges.js";
import { colors, layout, radii, sizes, spacing, tones } from "../../styles/index.js";
import { buildMonthGrid, shiftMonth } from "../../utils/months.js";
import Card from "../common/Card.js";
import IconButton from "../common/IconButton.js";
import Text from "../common/Text.js";
import Touchable from "../common/Touchable.js";

const SELECTED_TONE = { background: colors.teal, text: colors.onInk };
// Seven columns must fit on the narrowest phone.
const MAX_FONT_SCALE = 1.4;

const DayCell = ({ date, mark, isSelectable, isSelected, isToday, onSelect }) => {
  const { formatPattern } = useFormat();
  const tone = isSelected ? SELECTED_TONE : tones[mark?.tone];
  const disc = (
    <View
      style={[
        layout.center,
        styles.disc,
        isToday && styles.today,
        { backgroundColor: tone?.background },
      ]}
    >
      <Text
        variant={mark ? "strong" : "body"}
        color={tone?.text ?? (isSelectable ? colors.ink : colors.muted)}
        style={mark?.isStruck && styles.struck}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatPattern(date, "d")}
      </Text>
    </View>
  );
  if (!isSelectable)
    return (
      <View aria-hidden style={styles.cell}>
        {disc}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatPattern(date, "EEEE d MMMM"), mark?.label].filter(Boolean).join(", ")}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {disc}
    </Touchable>
  );
};

/**
 * A month (YYYY-MM).
 *
 * @param props.marks the highlighted dates, as `{[date]: {tone, label, isStruck?}}`
 * @param props.isSelectable `(date) => boolean`; by default only highlighted dates are selectable
 */
const MonthCalendar = ({
  month,
  minMonth,
  marks = {},
  isSelectable = (cellDate) => cellDate in marks,
  today,
  date,
  onChangeMonth,
  onChangeDate,
  variant,
  style,
}) => {
  const { t } = useTranslation();
  const { formatPattern } = useFormat();
  return (
    <Card variant={variant} style={[styles.card, style]}>
      <View style={layout.tightRow}>
        <IconButton
          icon="chevron-back"
          size={20}
          color={colors.ink}
          label={t("appointments.previousMonth")}
          disabled={Boolean(minMonth) && month <= minMonth}
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <Text variant="cardTitle" aria-live="polite" style={styles.title}>
          {formatPattern(month, "LLLL yyyy")}
        </Text>
        <IconButton
          icon="chevron-forward"
          size={20}
          color={colors.ink}
          label={t("appointments.nextMonth")}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="meta" style={styles.weekday}>
            {t(`shortWeekdays.${weekday}`)[0].toUpperCase()}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t("appointments.date")}>
        {buildMonthGrid(month).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((cellDate, dayIndex) =>
              cellDate ? (
                <DayCell
                  key={cellDate}
                  date={cellDate}
                  mark={marks[cellDate]}
                  isSelectable={isSelectable(cellDate)}
                  isSelected={cellDate === date}
                  isToday={cellDate === today}
                  onSelect={onChangeDate}
                />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingBottom: spacing.md },
  title: { flex: 1, textAlign: "center", textTransform: "capitalize" },
  week: { flexDirection: "row" },
  weekday: { flex: 1, paddingVertical: spacing.sm, textAlign: "center" },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
  disc: { width: 38, height: 38, borderRadius: radii.pill },
  struck: { textDecorationLine: "line-through" },
  today: { borderWidth: 1, borderColor: colors.inputBorder },
});

export default MonthCalendar;
