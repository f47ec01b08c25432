import { useEffect, useState } from "react";
import { MINUTE_MS } from "../rules/time.js";

const getNow = () => new Date().toISOString();

/** The current instant, updated every minute so that cached records go on ageing. */
export const useNow = () => {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};
