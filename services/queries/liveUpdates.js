import { useServices } from "../../context/ServicesContext.js";
import { useSocketEvents } from "../../context/SyncContext.js";
import { cacheNewMessage, cacheReadReceipt } from "../ChatCacheService.js";
import { invalidatePaths, revalidateAccess } from "../QueryService.js";
import { NOTIFICATION_PATHS } from "./notifications.js";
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
  "news.deleted": createRefresher(["/news", ...NOTIFICATION_PATHS]),
  "news.updated": createRefresher(["/news"]),
  "notification.new": createRefresher(NOTIFICATION_PATHS),
  "notification.read": createRefresher(NOTIFICATION_PATHS),
  "phase.deleted": createRefresher(["/phases", "/projects", ...NOTIFICATION_PATHS]),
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
