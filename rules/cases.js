import { isAfter } from "date-fns/isAfter";
import { addDuration, DAY_MS } from "./time.js";

export const CASE_TYPES = ["request", "complaint", "recommendation", "technical"];
export const ACTIVE_STATUSES = ["open", "in_review", "in_progress"];
export const CASE_STATUSES = [...ACTIVE_STATUSES, "resolved", "closed", "rejected"];
export const QUEUE_VIEWS = ["overdue", "dueToday", "unassigned"];

export const CASE_LOCATIONS = [
  "entrance",
  "living_room",
  "kitchen",
  "bedroom",
  "bathroom",
  "laundry",
  "balcony",
  "parking",
  "other",
];

export const CASE_CATEGORIES = [
  "plumbing",
  "electrical",
  "gas",
  "damp",
  "paint",
  "flooring",
  "windows",
  "carpentry",
  "appliances",
  "structure",
  "other",
];

export const MAX_RATING = 5;
export const MAX_BULK_CASES = 100;

const REOPEN_DAYS = 10;

/** The statuses that staff may move a case to, by its current status. */
export const STAFF_TRANSITIONS = {
  open: ["in_review", "rejected"],
  in_review: ["in_progress", "rejected"],
  in_progress: ["resolved"],
  resolved: ["closed"],
  closed: [],
  rejected: [],
};

export const getNumberPrefix = (type) => (type === "technical" ? "CTG" : "PQR");

export const formatCaseNumber = (prefix, year, sequence) =>
  `${prefix}-${year}-${String(sequence).padStart(4, "0")}`;

export const getResponseDays = (type) => (type === "technical" ? 5 : 15);

export const calculateDueAt = (type, createdAt) =>
  addDuration(createdAt, getResponseDays(type) * DAY_MS);

export const isCaseActive = ({ status }) => ACTIVE_STATUSES.includes(status);

export const isCaseOverdue = (caseRecord, now) =>
  isCaseActive(caseRecord) && isAfter(now, caseRecord.dueAt);

export const isReopening = (fromStatus, toStatus) =>
  fromStatus === "resolved" && toStatus === "in_progress";

export const getReopenDeadline = ({ resolvedAt }) => addDuration(resolvedAt, REOPEN_DAYS * DAY_MS);

export const canReopenCase = (caseRecord, now) =>
  caseRecord.status === "resolved" && now <= getReopenDeadline(caseRecord);

/** An urgent issue that became a request outside warranty stays urgent until staff clear it. */
export const canChangeUrgency = (caseRecord) =>
  isCaseActive(caseRecord) && (caseRecord.type === "technical" || caseRecord.urgent);
