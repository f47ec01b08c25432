import { useRef, useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { useModal } from "../../hooks/useModal.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, spacing } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import ErrorBanner from "../common/ErrorBanner.js";
import { inputStyles } from "../common/Field.js";
import IconButton from "../common/IconButton.js";
import AttachModal from "../files/AttachModal.js";
import LocalFileList from "../files/LocalFileList.js";

/**
 * A text input with attachments, for comments and messages. `draft` is `{text, files}`, and is
 * cleared only after `onSend(draft)` resolves. With `sendsOnEnter`, Shift+Enter adds a line.
 */
const Composer = ({ label, draft, onChange, onSend, maxFiles, maxLength, sendsOnEnter }) => {
  const { t } = useTranslation();
  const attachModal = useModal();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const latestText = useRef(draft.text);
  const isEmpty = draft.text.trim() === "" && draft.files.length === 0;

  const handleSend = async () => {
    if (isEmpty || isSending) return;
    latestText.current = draft.text;
    setIsSending(true);
    setErrorMessage(null);
    try {
      await onSend(draft);
      // Text typed while `onSend` was pending starts the next draft.
      onChange({ text: latestText.current.replace(draft.text, ""), files: [] });
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
    }
    setIsSending(false);
  };

  const handleChangeText = (text) => {
    latestText.current = text;
    onChange({ ...draft, text });
  };

  // react-native-web ignores submitBehavior.
  const handleBrowserKeyPress = (event) => {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    handleSend();
  };

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <LocalFileList files={draft.files} onChange={(files) => onChange({ ...draft, files })} />
      <View style={[inputStyles.box, styles.box]}>
        <IconButton
          icon="attach-outline"
          color={colors.muted}
          label={t("files.attach")}
          onPress={attachModal.open}
        />
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.muted}
          maxLength={maxLength}
          value={draft.text}
          onChangeText={handleChangeText}
          submitBehavior={sendsOnEnter ? "submit" : "newline"}
          onSubmitEditing={sendsOnEnter ? handleSend : undefined}
          onKeyPress={sendsOnEnter && Platform.OS === "web" ? handleBrowserKeyPress : undefined}
          style={[inputStyles.text, styles.input]}
        />
        <IconButton
          icon="send"
          size={22}
          label={t("common.send")}
          disabled={isEmpty || isSending}
          onPress={handleSend}
        />
      </View>
      <AttachModal
        visible={attachModal.visible}
        maxCount={maxFiles}
        attachedCount={draft.files.length}
        onAttach={(files) => onChange({ ...draft, files: [...draft.files, ...files] })}
        onClose={attachModal.close}
      />
    </>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    // A native multiline input grows with its text. A textarea must be told to.
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
});

export default Composer;
