import Toast from "react-native-toast-message";

export const showToast = (message) => Toast.show({ type: "success", text1: message });

export const showErrorToast = (message) => Toast.show({ type: "error", text1: message });

export const showBannerToast = ({ title, body }, onPress) =>
  Toast.show({
    type: "banner",
    text1: title,
    text2: body,
    onPress: () => {
      Toast.hide();
      onPress();
    },
  });
