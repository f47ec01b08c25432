import { useServices } from "../../context/ServicesContext.js";
import { useSocketEvents } from "../../context/SyncContext.js";
import { cacheNewMessage, cacheReadReceipt } from "../ChatCacheService.js";
import { invalidatePaths, revalidateAccess } from "../QueryService.js";
import { applySlotUpdate } from "./slots.js";

const createRefresher = (paths) => (queryClient) => invalidatePaths(queryClient, paths);

/** What each socket event does to the cache, as `(queryClient, data)`. */
const CACHE_UPDATERS = {
  "access.changed": revalidateAccess,
  "appointment.updated": createRefresher(["/appointments"]),
  "case.updated": createRefresher(["/cases", "/handovers"]),
  "handover.updated": createRefresher(["/handovers"]),
  "manual.deleted": createRefresher(["/manuals"]),
  "manual.updated": createRefresher(["/manuals"]),
  "message.new": cacheNewMessage,
  "message.read": cacheReadReceipt,
  "news.deleted": createRefresher(["/news"]),
  "news.updated": createRefresher(["/news"]),
  "notification.new": createRefresher(["/notifications", "/me"]),
  "notification.read": createRefresher(["/notifications", "/me"]),
  "phase.deleted": createRefresher(["/phases", "/projects"]),
  "phase.updated": createRefresher(["/phases", "/projects"]),
  "slot.updated": applySlotUpdate,
  "slots.changed": createRefresher(["/slots", "/appointments"]),
  "unit.updated": createRefresher(["/units", "/warranties"]),
  "warranty.deleted": createRefresher(["/warranties"]),
  "warranty.template_applied": createRefresher(["/warranties"]),
  "warranty.updated": createRefresher(["/warranties"]),
};

export const useLiveUpdates = () => {
  const { queryClient } = useServices();
  useSocketEvents((event, data) => CACHE_UPDATERS[event]?.(queryClient, data));
};
