import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../context/DeviceContext.js";

/** While `onBack` is defined, Android's back button calls it instead of leaving this screen. */
export const useHardwareBack = (onBack) => {
  const { subscribeToBackButton } = useDevice();
  const navigation = useNavigation();
  const isEnabled = Boolean(onBack);

  const handlePress = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || !subscribeToBackButton) return undefined;
    return subscribeToBackButton(() => handlePress());
  }, [isEnabled, subscribeToBackButton]);
};
