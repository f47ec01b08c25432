import { useEffect, useState } from "react";

const DEBOUNCE_MS = 250;

/** Returns `field`, the props of a SearchField, and `q`, its debounced text or undefined. */
export const useSearch = () => {
  const [text, setText] = useState("");
  const [debouncedText, setDebouncedText] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { field: { value: text, onChange: setText }, q: debouncedText.trim() || undefined };
};
