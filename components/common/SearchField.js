import { StyleSheet, TextInput, View } from "react-native";
import { colors, sizes, spacing } from "../../styles/index.js";
import Icon from "../icons/Icon.js";
import { inputStyles } from "./Field.js";

const MAX_SEARCH_LENGTH = 40;

const SearchField = ({ label, value, onChange }) => (
  <View style={styles.container}>
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      style={[inputStyles.box, inputStyles.text, styles.input]}
    />
    <View style={styles.icon}>
      <Icon name="search-outline" size={20} color={colors.muted} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: { paddingLeft: sizes.touchTarget },
  icon: { position: "absolute", left: spacing.md + 2, pointerEvents: "none" },
});

export default SearchField;
