import { createContext, useContext, useEffect, useState } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { IOS_DISMISSAL_MS } from "../../styles/index.js";

const MODAL_PROPS = {
  animationType: "fade",
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
};

const IsInsideModalContext = createContext(false);
let dismissalEndTime = 0;

/**
 * UIKit ignores a presentation that starts while another modal is being dismissed. An unmounted
 * Modal never calls `onDismiss`, so the wait is a timer.
 */
const DeferredModal = (props) => {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), Math.max(dismissalEndTime - Date.now(), 0));
    return () => {
      clearTimeout(timer);
      dismissalEndTime = Date.now() + IOS_DISMISSAL_MS;
    };
  }, []);
  return isReady && <Modal {...MODAL_PROPS} {...props} />;
};

/**
 * React Native's Modal, made safe to nest on iOS. When a modal and its child close together, UIKit
 * dismisses only the child and the app freezes, so there a child is a window overlay instead.
 *
 * @param props.opensSystemPicker keeps a child a real modal, since an overlay would cover the picker
 */
const BaseModal = ({ visible = true, opensSystemPicker, children, ...modalProps }) => {
  const isInsideModal = useContext(IsInsideModalContext);
  // Most modals are never opened. One that was stays mounted, so that it can fade out.
  const [wasOpened, setWasOpened] = useState(visible);
  if (visible && !wasOpened) setWasOpened(true);

  useEffect(() => {
    // KeyboardAvoidingView does not account for a keyboard that was open before it mounted.
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  if (!wasOpened) return null;
  if (Platform.OS !== "ios") {
    return (
      <Modal visible={visible} {...MODAL_PROPS} {...modalProps}>
        {children}
      </Modal>
    );
  }
  if (!visible) return null;
  if (isInsideModal && !opensSystemPicker) return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <DeferredModal {...modalProps}>
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </DeferredModal>
  );
};

export default BaseModal;
