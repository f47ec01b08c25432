import { StyleSheet, View } from "react-native";
import IconButton from "../../components/common/IconButton.js";
import RowCard from "../../components/common/RowCard.js";
import Text from "../../components/common/Text.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MAX_KEY_COUNT } from "../../rules/handoverSchemas.js";
import { spacing } from "../../styles/index.js";
import { patchItemAt } from "../../utils/lists.js";

const KeyCounter = ({ name, count, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.counter}>
      <IconButton
        icon="remove-circle-outline"
        size={32}
        label={t("handover.decreaseKeys", { name })}
        disabled={count === 0}
        onPress={() => onChange(count - 1)}
      />
      <Text variant="title" aria-live="polite" style={styles.count}>
        {count}
      </Text>
      <IconButton
        icon="add-circle"
        size={32}
        label={t("handover.increaseKeys", { name })}
        disabled={count === MAX_KEY_COUNT}
        onPress={() => onChange(count + 1)}
      />
    </View>
  );
};

const KeysStep = ({ walk, onAmend }) => {
  const setCount = (index, count) =>
    onAmend(({ keys }) => ({ keys: patchItemAt(keys, index, { count }) }));

  return walk.keys.map(({ name, count }, index) => (
    <RowCard
      key={name}
      icon="key-outline"
      title={name}
      trailing={
        <KeyCounter name={name} count={count} onChange={(value) => setCount(index, value)} />
      }
    />
  ));
};

const styles = StyleSheet.create({
  counter: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  count: { minWidth: spacing.xl, textAlign: "center" },
});

export default KeysStep;
