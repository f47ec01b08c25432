/** Registers the worker with which the built app starts offline. Metro's dev server has no build. */
export const registerServiceWorker = (basePath) => {
  if (process.env.NODE_ENV !== "production") return;
  navigator.serviceWorker
    ?.register(`${basePath}/service-worker.js`, { updateViaCache: "none" })
    // Private windows can refuse it. The app then needs a network to start.
    .catch(() => {});
  // Protects the outbox from eviction. Firefox prompts for this, so a plain tab does not ask.
  if (matchMedia("(display-mode: standalone)").matches) navigator.storage?.persist?.();
};
