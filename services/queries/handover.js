import { useQueries } from "@tanstack/react-query";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { useOutboxItems } from "../../context/SyncContext.js";
import { isDefect, listDefects } from "../../rules/handover.js";
import { buildQueryKey } from "../QueryService.js";
import { useApiMutation, useApiQuery, useFullListQuery, useRecordQuery } from "./apiHooks.js";

const OUTBOX_KIND = "handover";
const NEXT_DELIVERIES = { type: "delivery", status: "booked", view: "fromToday", limit: 20 };

const getChecklistPath = (projectId) => `/projects/${encodeURIComponent(projectId)}/checklist`;

export const useChecklist = (projectId) => useApiQuery(getChecklistPath(projectId));

export const useSaveChecklist = (projectId) =>
  useApiMutation(
    (api, checklist) => api.put(getChecklistPath(projectId), checklist),
    [getChecklistPath(projectId), "/units"],
  );

const getWalkSetupPath = (unitId) => `/units/${encodeURIComponent(unitId)}/handover-setup`;

export const useWalkSetup = (unitId) => useApiQuery(getWalkSetupPath(unitId));

/** Keeps the setup of the next delivery appointments cached, so their walks can start offline. */
export const useWalkPrefetch = () => {
  const { api } = useServices();
  const { hasPermission } = useSession();
  const enabled = hasPermission("handover.manage") && hasPermission("appointment.manage");
  const { data } = useApiQuery("/appointments", NEXT_DELIVERIES, { enabled });
  const paths = new Set(data?.items.map(({ unitId }) => getWalkSetupPath(unitId)));
  useQueries({
    queries: [...paths].map((path) => ({
      queryKey: buildQueryKey(path),
      queryFn: () => api.get(path),
      enabled,
    })),
  });
};

export const useUnitHandovers = (unitId, options) =>
  useFullListQuery("/handovers", { unitId }, options);
export const useHandover = (id) => useRecordQuery("/handovers", id);

/** The signed walks in the outbox. Each item's `preview` is its draft. */
export const useUnsentHandovers = () => useOutboxItems().filter(({ kind }) => kind === OUTBOX_KIND);

/** The outbox replaces each local file id in `fileKeys` with its uploaded key. */
const buildItemBody = ({ files = [], ...item }) => ({
  ...item,
  fileKeys: isDefect(item) ? files.map((file) => file.id) : [],
});

const buildHandoverBody = ({ unit, stepIndex, editedItemIndex, rooms, ...fields }) => ({
  ...fields,
  unitId: unit.id,
  rooms: rooms.map((room) => ({ ...room, items: room.items.map(buildItemBody) })),
});

/** Returns `(walk)`, which queues a signed walk and replaces a refused item with the same id. */
export const useSubmitHandover = () => {
  const { outbox } = useServices();
  return (walk) =>
    outbox.addItem({
      id: walk.id,
      kind: OUTBOX_KIND,
      queueKey: `handover-${walk.unit.id}`,
      path: "/handovers",
      body: buildHandoverBody(walk),
      files: listDefects(walk).flatMap((defect) => defect.files ?? []),
      refreshPaths: ["/handovers", "/units", "/cases", "/appointments"],
      preview: walk,
    });
};
