import { APPOINTMENT_TYPES } from "./appointments.js";
import {
  countRangeDays,
  listRangeDates,
  listStartTimes,
  MAX_RANGE_DAYS,
  MAX_RANGE_SLOTS,
  WEEKDAYS,
} from "./slotRanges.js";
import {
  createBooleanField,
  createDateField,
  createEnumField,
  createIdField,
  createIntegerField,
  createListField,
  createMessage,
  createSchema,
  createTimeField,
  END_BEFORE_START,
  REQUIRED,
} from "./validation.js";

const createCapacityField = () => createIntegerField(1, 1000);

const rangeFieldsSchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  type: createEnumField(APPOINTMENT_TYPES).required(REQUIRED),
  date: createDateField().required(REQUIRED),
  startTime: createTimeField().required(REQUIRED),
  endTime: createTimeField().required(REQUIRED),
  minutes: createIntegerField(5, 720).required(REQUIRED),
  capacity: createCapacityField().required(REQUIRED),
  weekdays: createListField(createIntegerField(1, WEEKDAYS.length), WEEKDAYS.length),
  repeatUntil: createDateField()
    .nullable()
    .when("weekdays", { is: Array.isArray, then: (field) => field.required(REQUIRED) }),
});

/** Returns the `[field, message]` of the first rule that spans several fields and fails. */
const findRangeError = (range) => {
  if (range.endTime <= range.startTime) return ["endTime", createMessage("endAfterStart")];
  const dailyCount = listStartTimes(range).length;
  if (dailyCount === 0) return ["minutes", createMessage("slotTooLong")];

  const dayCount = countRangeDays(range.date, range.repeatUntil ?? range.date);
  if (dayCount < 1) return ["repeatUntil", END_BEFORE_START];
  if (dayCount > MAX_RANGE_DAYS) {
    return ["repeatUntil", createMessage("tooManyDays", { max: MAX_RANGE_DAYS })];
  }

  const slotCount = dailyCount * listRangeDates(range).length;
  if (slotCount === 0) return ["weekdays", createMessage("noWeekday")];
  if (slotCount > MAX_RANGE_SLOTS) {
    return [
      "repeatUntil",
      createMessage("tooManySlots", { total: slotCount, max: MAX_RANGE_SLOTS }),
    ];
  }
  return null;
};

export const slotRangeSchema = rangeFieldsSchema.test("range", (range, { createError }) => {
  // yup runs an object's tests even when its fields are invalid.
  const error = rangeFieldsSchema.isValidSync(range) && findRangeError(range);
  if (!error) return true;
  const [path, message] = error;
  return createError({ path, message });
});

export const slotChangeSchema = createSchema({
  blocked: createBooleanField(),
  capacity: createCapacityField(),
  date: createDateField(),
  startTime: createTimeField(),
  endTime: createTimeField(),
});

const DAY_FIELDS = {
  projectId: createIdField().required(REQUIRED),
  type: createEnumField(APPOINTMENT_TYPES),
  date: createDateField().required(REQUIRED),
};

export const slotDaySchema = createSchema(DAY_FIELDS);

export const dayBlockSchema = createSchema({
  ...DAY_FIELDS,
  blocked: createBooleanField().required(REQUIRED),
});

export const slotQuerySchema = createSchema({
  projectId: createIdField().required(REQUIRED),
  type: createEnumField(APPOINTMENT_TYPES),
  from: createDateField(),
  to: createDateField(),
});
