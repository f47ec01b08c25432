import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform } from "react-native";
import { ANIMATION_DURATION_MS } from "../styles/index.js";

/** An Animated.Value that follows `target`, instantly if the user prefers reduced motion. */
export const useAnimatedNumber = (target, initialValue = target) => {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    let isCurrent = true;
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (!isCurrent) return;
      Animated.timing(value, {
        toValue: target,
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        useNativeDriver: Platform.OS !== "web",
      }).start();
    });
    return () => {
      isCurrent = false;
    };
  }, [value, target]);
  return value;
};
