import { APPOINTMENT_OUTCOMES, APPOINTMENT_STATUSES, APPOINTMENT_TYPES } from "./appointments.js";
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createIdField,
  createListField,
  createPageSchema,
  createSchema,
  createTextField,
  REQUIRED,
} from "./validation.js";

const MAX_NOTE_LENGTH = 1000;
const MAX_VISIT_CASES = 200;

const createNoteField = () => createTextField(MAX_NOTE_LENGTH).nullable();

export const bookingSchema = createSchema({
  slotId: createIdField().required(REQUIRED),
  unitId: createIdField().nullable(),
  clientId: createIdField().nullable(),
  note: createNoteField(),
  caseIds: createListField(createIdField(), MAX_VISIT_CASES),
});

/** The app's forms always name the unit. */
export const unitBookingSchema = bookingSchema.shape({
  unitId: createIdField().required(REQUIRED),
});

export const rescheduleSchema = createSchema({ slotId: createIdField().required(REQUIRED) });

export const cancellationSchema = createSchema({ reason: createNoteField() });

export const outcomeSchema = createSchema({
  status: createEnumField(APPOINTMENT_OUTCOMES).required(REQUIRED),
});

export const appointmentQuerySchema = createPageSchema({
  projectId: createIdField(),
  unitId: createIdField(),
  clientId: createIdField(),
  slotId: createIdField(),
  type: createEnumField(APPOINTMENT_TYPES),
  status: createEnumField(APPOINTMENT_STATUSES),
  cancelled: createBooleanField(),
  view: createEnumField(["upcoming", "past", "today", "fromToday", "unrecorded"]),
  from: createDateField(),
  to: createDateField(),
});

export const visitRequestSchema = createSchema({ text: createNoteField() });

export const caseVisitSchema = createSchema({ appointmentId: createIdField().required(REQUIRED) });
