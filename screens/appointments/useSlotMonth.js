import { useState } from "react";
import { useNow } from "../../hooks/useNow.js";
import { isSlotOpen } from "../../rules/appointments.js";
import { useCurrentSlots, useMonthSlots } from "../../services/queries/slots.js";
import { getMonth } from "../../utils/months.js";

const groupByDate = (slots) => {
  const slotsByDate = {};
  for (const slot of slots) (slotsByDate[slot.date] ??= []).push(slot);
  return slotsByDate;
};

/**
 * The state of a month view of slots. Until the user chooses otherwise, it shows the first day that
 * has an open slot. A change of project or type resets the choice.
 *
 * @param options.isSlotListed `(slot, now) => boolean`
 */
export const useSlotMonth = ({ projectId, type, isSlotListed = () => true }) => {
  const now = useNow();
  const scope = `${projectId}/${type}`;
  const [storedChoice, setStoredChoice] = useState({});
  const choice = storedChoice.scope === scope ? storedChoice : {};

  const { today, firstOpenDate } = useCurrentSlots({ projectId, type }).data ?? {};
  const month = choice.month ?? getMonth(firstOpenDate ?? now);
  const query = useMonthSlots({ projectId, type, month });
  const slots = (query.data?.items ?? []).filter((slot) => isSlotListed(slot, now));
  const slotsByDate = groupByDate(slots);
  const date = choice.date ?? (slots.find((slot) => isSlotOpen(slot, now)) ?? slots[0])?.date;

  return {
    query,
    slotsByDate,
    date,
    daySlots: slotsByDate[date] ?? [],
    minMonth: getMonth(today ?? now),
    slotId: choice.slotId,
    /** Undefined once the chosen slot is no longer listed. */
    slot: slots.find(({ id }) => id === choice.slotId),
    selectSlot: (slotId) => setStoredChoice({ scope, month, date, slotId }),
    calendarProps: {
      month,
      date,
      today,
      onChangeMonth: (nextMonth) => setStoredChoice({ scope, month: nextMonth }),
      onChangeDate: (nextDate) => setStoredChoice({ scope, month, date: nextDate }),
    },
  };
};

/** A month view of the open slots, less those that the client's `bookings` already hold. */
export const useOpenSlots = ({ projectId, type, bookings }) => {
  const isHeld = (slotId) => bookings.some((booking) => booking.slotId === slotId);
  const selection = useSlotMonth({
    projectId,
    type,
    isSlotListed: (slot, now) => isSlotOpen(slot, now) && !isHeld(slot.id),
  });
  const { slotId, slot } = selection;
  return { ...selection, isSlotTaken: Boolean(slotId) && !slot && !isHeld(slotId) };
};
