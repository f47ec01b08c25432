import { ApiError } from "./errors.js";

/**
 * Whether a request's client-made id already has an `existingRecord`. Throws 409 if that record
 * differs from `expectedFields`, such as its author, because the id is then another request's.
 */
export const isRepeatedRequest = (existingRecord, expectedFields) => {
  if (!existingRecord) return false;
  const isMatch = Object.entries(expectedFields).every(
    ([field, value]) => existingRecord[field] === value,
  );
  if (!isMatch) throw new ApiError(409, "id_taken");
  return true;
};
