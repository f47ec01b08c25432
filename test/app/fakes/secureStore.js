export const secureEntries = new Map();

export const getItemAsync = jest.fn(async (key) => secureEntries.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => {
  secureEntries.set(key, value);
});
export const deleteItemAsync = jest.fn(async (key) => {
  secureEntries.delete(key);
});
