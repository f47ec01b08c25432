import { lightFormat } from "date-fns/lightFormat";
import { useNow } from "./useNow.js";

/** Today's calendar date (YYYY-MM-DD) in the device's time zone. */
export const useToday = () => lightFormat(useNow(), "yyyy-MM-dd");
