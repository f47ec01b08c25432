/** Calls `listener` when another tab changes the preference `key`, or clears all of them. */
export const subscribeToPreference = (key, listener) => {
  const handleChange = (event) => [key, null].includes(event.key) && listener();
  window.addEventListener("storage", handleChange);
  return () => window.removeEventListener("storage", handleChange);
};
