import { useState } from "react";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import Button from "../common/Button.js";
import ErrorBanner from "../common/ErrorBanner.js";
import Text from "../common/Text.js";
import SheetModal from "./SheetModal.js";

/** Asks before an action. It closes when `onConfirm` resolves, and shows the error if it rejects. */
const ConfirmModal = ({
  visible,
  title,
  message,
  confirmTitle,
  cancelTitle,
  variant = "primary",
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const handleClose = () => {
    setErrorMessage(null);
    onClose();
  };

  const handleConfirm = async () => {
    setIsConfirming(true);
    try {
      await onConfirm();
      handleClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
    }
    setIsConfirming(false);
  };

  return (
    <SheetModal visible={visible} title={title} onClose={handleClose}>
      <Text color={colors.muted} style={layout.centerText}>
        {message}
      </Text>
      {children}
      <ErrorBanner message={errorMessage} />
      <Button
        title={confirmTitle}
        variant={variant}
        loading={isConfirming}
        onPress={handleConfirm}
      />
      <Button title={cancelTitle ?? t("common.cancel")} variant="secondary" onPress={handleClose} />
    </SheetModal>
  );
};

export default ConfirmModal;
