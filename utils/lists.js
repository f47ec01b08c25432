/** Returns a copy of `items` without `item` if it is present, and with it otherwise. */
export const toggleItem = (items, item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const patchItemAt = (items, index, fields) =>
  items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...fields } : item));

export const removeItemAt = (items, index) =>
  items.filter((_item, itemIndex) => itemIndex !== index);

export const swapItems = (items, firstIndex, secondIndex) => {
  const swapped = [...items];
  [swapped[firstIndex], swapped[secondIndex]] = [items[secondIndex], items[firstIndex]];
  return swapped;
};

/** Picker options for the enum `values`, whose labels are under `section` in locales/. */
export const buildEnumOptions = (t, section, values) =>
  values.map((value) => ({ value, label: t(`${section}.${value}`) }));

/** Picker options for `records`, which are undefined while they load. */
export const buildRecordOptions = (records = [], labelField = "name") =>
  records.map((record) => ({ value: record.id, label: record[labelField] }));
