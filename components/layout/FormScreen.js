import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { useRouter } from "../../context/RouterContext.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { sizes } from "../../styles/index.js";
import Button from "../common/Button.js";
import ErrorBanner from "../common/ErrorBanner.js";
import { InvalidFieldsContext } from "../common/InvalidFieldsContext.js";
import { SubmitContext } from "../common/SubmitContext.js";
import DiscardModal from "../modals/DiscardModal.js";
import ScrollScreen from "./ScrollScreen.js";
import { useScrollToError } from "./useScrollToError.js";

/**
 * A screen around a `useForm` form. It asks before dropping unsaved changes, and then calls
 * `onDiscard`. After a save it calls `onSaved(result)`, or goes back.
 */
const FormScreen = ({ form, submitTitle, onSaved, onDiscard, children, ...screenProps }) => {
  const { t } = useTranslation();
  const { goBack } = useRouter();
  const navigation = useNavigation();
  const isWide = useIsWide();
  // On a phone, the return key dismisses the keyboard to reveal the remaining fields.
  const submitsOnEnter = isWide && !form.savedState;
  const { scrollRef, invalidFields } = useScrollToError(form);
  const [blockedAction, setBlockedAction] = useState(null);
  const handleSaved = useEffectEvent((result) => (onSaved ? onSaved(result) : goBack()));

  usePreventRemove(form.isDirty && !form.savedState, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (form.savedState) handleSaved(form.savedState.result);
  }, [form.savedState]);

  const handleDiscard = () => {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  const footer = (
    <>
      <ErrorBanner message={form.errorMessage} />
      <Button
        title={submitTitle ?? t("common.save")}
        loading={form.isSubmitting}
        disabled={Boolean(form.savedState)}
        onPress={form.submit}
        style={isWide && styles.wideButton}
      />
    </>
  );

  return (
    <ScrollScreen scrollRef={scrollRef} footer={footer} isRefreshable={false} {...screenProps}>
      <SubmitContext value={submitsOnEnter ? form.submit : undefined}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </SubmitContext>
      <DiscardModal
        visible={blockedAction !== null}
        onConfirm={handleDiscard}
        onClose={() => setBlockedAction(null)}
      />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  wideButton: { alignSelf: "flex-end", minWidth: sizes.wideButton },
});

export default FormScreen;
