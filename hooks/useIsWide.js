import { useWindowDimensions } from "react-native";
import { sizes } from "../styles/index.js";

export const useIsWide = () => useWindowDimensions().width >= sizes.wideBreakpoint;
