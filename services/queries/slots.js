import { useNow } from "../../hooks/useNow.js";
import { getMonth, getMonthRange, shiftMonth } from "../../utils/months.js";
import { buildQueryKey, refreshQueries } from "../QueryService.js";
import { useApiMutation, useApiQuery, useDeleteMutation, useSaveMutation } from "./apiHooks.js";

const SLOT_PATHS = ["/slots", "/appointments"];

/** `month` is YYYY-MM. */
export const useMonthSlots = ({ projectId, type, month }) =>
  useApiQuery(
    "/slots",
    { projectId, type, ...getMonthRange(month) },
    { enabled: Boolean(projectId) },
  );

/** This month's slots. It also loads the next month, which is shown first once this one is full. */
export const useCurrentSlots = ({ projectId, type }) => {
  const month = getMonth(useNow());
  useMonthSlots({ projectId, type, month: shiftMonth(month, 1) });
  return useMonthSlots({ projectId, type, month });
};

export const useCreateSlots = () => useSaveMutation("/slots");
export const useEditSlot = (id) => useSaveMutation("/slots", id, SLOT_PATHS);
export const useDeleteSlot = (id) => useDeleteMutation("/slots", id, SLOT_PATHS);

export const useBlockDay = (day) =>
  useApiMutation((api, blocked) => api.post("/slots/block-day", { ...day, blocked }), SLOT_PATHS);

export const useClearDay = (day) =>
  useApiMutation((api) => api.post("/slots/clear-day", day), SLOT_PATHS);

/** Replaces `slot` in the cached months without a request. */
export const applySlotUpdate = (queryClient, slot) => {
  const queryKey = buildQueryKey("/slots", { projectId: slot.projectId, type: slot.type });
  for (const [monthKey, data] of queryClient.getQueriesData({ queryKey, type: "active" })) {
    if (!data) continue;
    const { from, to } = monthKey.at(-1);
    const items = data.items.filter(({ id }) => id !== slot.id);
    if (slot.date >= from && slot.date <= to) items.push(slot);
    items.sort((first, second) => (first.startsAt < second.startsAt ? -1 : 1));
    queryClient.setQueryData(monthKey, { ...data, items });
  }
  // Writing to a month that is not displayed would mark it as fresh, whatever else it has missed.
  queryClient.invalidateQueries({ queryKey, type: "inactive", refetchType: "none" });
  // A response in flight can predate the change.
  for (const query of queryClient.getQueryCache().findAll({ queryKey, fetchStatus: "fetching" })) {
    refreshQueries(queryClient, { queryKey: query.queryKey });
  }
};
