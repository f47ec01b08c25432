import { buildCaseInput } from "../scenario.js";
import {
  BOOKING_READERS,
  CHAT_PARTICIPANTS,
  HOUSEHOLD,
  PROJECT_MANAGERS,
  STAFF,
  SYSTEM_ROLES,
  UNIT_READERS,
  UNIT_STAFF,
} from "./callers.js";
import { COVER } from "./fixture.js";

const anyRole = { permitted: SYSTEM_ROLES };
const unitReader = { permitted: SYSTEM_ROLES, reached: UNIT_READERS };
const unitStaff = { permitted: STAFF, reached: UNIT_READERS };
const bookingReader = { permitted: SYSTEM_ROLES, reached: BOOKING_READERS };
const bookingStaff = { permitted: STAFF, reached: BOOKING_READERS };
const sellerRecord = { permitted: SYSTEM_ROLES, reached: PROJECT_MANAGERS };
const participant = { permitted: SYSTEM_ROLES, reached: CHAT_PARTICIPANTS };

/** Staff act on the owner's behalf, and a client on their own. */
const buildClientBody =
  ({ owner }, fields) =>
  (caller) => ({ ...fields, clientId: caller.isStaff ? owner.id : null });

export const buildCaseRows = (fixture) => {
  const { unit, openCase, sellerCase, manager, warranty } = fixture;
  const caseIds = [openCase.id];
  const newCase = buildCaseInput(unit, { title: "MarkCase", warrantyItemId: warranty.id });
  return {
    "GET /cases": { ...anyRole, shows: "MarkCase" },
    "GET /cases search": { ...anyRole, query: { q: "Mark" }, shows: "MarkCase" },
    "GET /cases search for the seller's": {
      ...anyRole,
      query: { q: "MarkSellerCase" },
      shows: "MarkSellerCase",
    },
    "GET /cases/summary": { permitted: STAFF },
    "POST /cases": { ...unitReader, body: buildClientBody(fixture, newCase) },
    "GET /cases/:id": { ...unitReader, shows: "MarkInternal" },
    "GET /cases/:id of the seller": { ...sellerRecord, id: sellerCase.id },
    "GET /cases/:id/record": { ...unitReader, shows: "MarkCase" },
    "GET /cases/:id/record of the seller": { ...sellerRecord, id: sellerCase.id },
    "POST /cases/:id/status": {
      ...unitReader,
      id: fixture.resolvedCase.id,
      body: { status: "closed" },
    },
    "POST /cases/:id/status by a staff transition": {
      ...unitReader,
      forbidden: HOUSEHOLD,
      body: { status: "in_review" },
    },
    "POST /cases/:id/assign": { ...unitStaff, body: { assigneeId: manager.id } },
    "POST /cases/:id/comments": { ...unitReader, body: { text: "MarkCase comment" } },
    "POST /cases/:id/comments internal": {
      ...unitReader,
      forbidden: HOUSEHOLD,
      body: { text: "MarkInternal", internal: true },
    },
    "POST /cases/:id/comments on the seller's": {
      ...sellerRecord,
      id: sellerCase.id,
      body: { text: "MarkSellerCase" },
    },
    "POST /cases/:id/rating": {
      ...unitReader,
      forbidden: UNIT_STAFF,
      id: fixture.closedCase.id,
      body: { rating: 4 },
    },
    "POST /cases/:id/urgency": { ...unitStaff, body: { urgent: true } },
    "POST /cases/bulk-assign": { ...unitStaff, body: { caseIds, assigneeId: manager.id } },
    "POST /cases/bulk-status": { ...unitStaff, body: { caseIds, status: "in_review" } },
    "GET /cases/:id/visits": unitReader,
    "POST /cases/:id/visits": { ...bookingReader, body: { appointmentId: fixture.booking.id } },
    "POST /cases/:id/visit-request": { ...unitStaff, body: { text: "MarkCase visit" } },
    "DELETE /cases/:id/visit-request": unitStaff,
  };
};

export const buildBookingRows = (fixture) => {
  const slotId = fixture.slots[1].id;
  const newBooking = { slotId, unitId: fixture.unit.id, note: "MarkBooking" };
  return {
    "GET /appointments": { ...anyRole, shows: "MarkBooking" },
    "POST /appointments": { ...bookingReader, body: buildClientBody(fixture, newBooking) },
    "GET /appointments/:id": bookingReader,
    "GET /appointments/:id of the seller": { ...sellerRecord, id: fixture.sellerBooking.id },
    "GET /appointments/:id/calendar.ics": { ...bookingReader, shows: "MarkBooking" },
    "POST /appointments/:id/cancel": { ...bookingReader, body: { reason: "MarkBooking" } },
    "POST /appointments/:id/reschedule": { ...bookingReader, body: { slotId } },
    "POST /appointments/:id/status": {
      ...bookingStaff,
      id: fixture.pastBooking.id,
      body: { status: "done" },
    },
  };
};

export const buildUnitRows = ({ unit, walk, sellerHandover }) => ({
  "GET /units": { ...anyRole, shows: "MarkUnit" },
  "GET /units search": { ...anyRole, query: { q: "MarkOwner" }, shows: "MarkUnit" },
  "GET /units/:id": unitReader,
  "GET /warranties": { ...anyRole, query: { unitId: unit.id }, shows: "MarkWarranty" },
  "POST /warranties": { ...unitStaff, body: { unitId: unit.id, ...COVER } },
  "GET /warranties/:id": unitReader,
  "PATCH /warranties/:id": { ...unitStaff, body: { months: 36 } },
  "DELETE /warranties/:id": unitStaff,
  "GET /units/:id/handover-setup": unitStaff,
  "GET /handovers": { ...anyRole, shows: "MarkHandover" },
  "POST /handovers": { ...unitStaff, body: walk },
  "GET /handovers/:id": unitReader,
  "GET /handovers/:id of the seller": { ...anyRole, reached: UNIT_STAFF, id: sellerHandover.id },
});

export const buildChatRows = ({ owner, manager }) => ({
  "GET /conversations": { ...anyRole, shows: "MarkMessage" },
  "POST /conversations with the owner": {
    ...anyRole,
    reached: UNIT_STAFF,
    body: { withUserId: owner.id },
  },
  "POST /conversations with the manager": {
    ...anyRole,
    reached: [...HOUSEHOLD, "neighbor"],
    body: { withUserId: manager.id },
  },
  "GET /conversations/contacts": anyRole,
  "GET /conversations/:id": participant,
  "GET /conversations/:id/messages": { ...participant, shows: "MarkMessage" },
  "POST /conversations/:id/messages": { ...participant, body: { text: "MarkMessage" } },
  "POST /conversations/:id/read": participant,
});
