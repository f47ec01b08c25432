import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_RATING } from "../../rules/cases.js";
import IconButton from "../common/IconButton.js";
import Icon from "../icons/Icon.js";

const RATINGS = Array.from({ length: MAX_RATING }, (_value, index) => index + 1);

/** Shows the rating `value`. With `onChange`, each star is a radio button. */
const RatingStars = ({ value, onChange }) => {
  const { t } = useTranslation();
  const getIconName = (rating) => (rating <= value ? "star" : "star-outline");
  const describeRating = (count) => t("caseOutcome.stars", { count });

  if (!onChange) {
    return (
      <View accessible role="img" aria-label={describeRating(value)} style={styles.row}>
        {RATINGS.map((rating) => (
          <Icon key={rating} name={getIconName(rating)} size={20} />
        ))}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t("caseOutcome.rating")} style={styles.row}>
      {RATINGS.map((rating) => (
        <IconButton
          key={rating}
          role="radio"
          aria-checked={rating === value}
          icon={getIconName(rating)}
          size={32}
          label={describeRating(rating)}
          onPress={() => onChange(rating)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 2 },
});

export default RatingStars;
