import { useNow } from "../../hooks/useNow.js";
import { isFutureBooking, MAX_FUTURE_BOOKINGS } from "../../rules/appointments.js";
import { isConfirming } from "./SlotFormScreen.js";

/** Whether the client's `bookings` leave no room for the one that `form` would make. */
export const useBookingLimit = (form, bookings) => {
  const now = useNow();
  const futureCount = bookings.filter((booking) => isFutureBooking(booking, now)).length;
  return futureCount >= MAX_FUTURE_BOOKINGS && !isConfirming(form);
};
