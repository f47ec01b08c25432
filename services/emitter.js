/** A set of listeners. `subscribe` returns the function that unsubscribes. */
export const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
};
