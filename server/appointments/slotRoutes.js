import {
  dayBlockSchema,
  slotChangeSchema,
  slotDaySchema,
  slotQuerySchema,
  slotRangeSchema,
} from "../../rules/slotSchemas.js";
import {
  createSlotRange,
  editSlot,
  removeSlot,
  removeUnbookedSlots,
  searchSlots,
  setDayBlocked,
} from "./slots.js";
import { SLOT_REACH } from "./slotStore.js";

export const slotRoutes = [
  {
    method: "get",
    path: "/slots",
    permission: SLOT_REACH.permission,
    query: slotQuerySchema,
    read: (context, { actor, query }) => searchSlots(context, actor, query),
  },
  {
    method: "post",
    path: "/slots",
    permission: "slot.manage",
    body: slotRangeSchema,
    status: 201,
    write: (context, { actor, body }) => createSlotRange(context, actor, body),
  },
  {
    method: "post",
    path: "/slots/block-day",
    permission: "slot.manage",
    body: dayBlockSchema,
    write: (context, { actor, body }) => setDayBlocked(context, actor, body),
  },
  {
    method: "post",
    path: "/slots/clear-day",
    permission: "slot.manage",
    body: slotDaySchema,
    write: (context, { actor, body }) => removeUnbookedSlots(context, actor, body),
  },
  {
    method: "patch",
    path: "/slots/:id",
    permission: "slot.manage",
    body: slotChangeSchema,
    write: (context, { actor, params, body }) => editSlot(context, actor, params.id, body),
  },
  {
    method: "delete",
    path: "/slots/:id",
    permission: "slot.manage",
    write: (context, { actor, params }) => removeSlot(context, actor, params.id),
  },
];
