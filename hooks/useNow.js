import { useEffect, useState } from "react";
import { MINUTE_MS } from "../rules/time.js";

const getNow = () => new Date().toISOString();

// One timer serves every caller, so a list's rows update in one render.
const listeners = new Set();
let timer;

const notifyListeners = () => listeners.forEach((listener) => listener(getNow()));

const subscribeToMinutes = (listener) => {
  if (listeners.size === 0) timer = setInterval(notifyListeners, MINUTE_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

/** The current instant, updated every minute so that cached records go on ageing. */
export const useNow = () => {
  const [now, setNow] = useState(getNow);
  useEffect(() => subscribeToMinutes(setNow), []);
  return now;
};
