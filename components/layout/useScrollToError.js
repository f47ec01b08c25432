import { useEffect, useRef, useState } from "react";
import { spacing } from "../../styles/index.js";

const measureTop = (view, ancestor) =>
  new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));

const scrollToTopmostView = async (scrollRef, views) => {
  const content = scrollRef.current.getInnerViewRef();
  const offsets = await Promise.all(views.map((view) => measureTop(view, content)));
  scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.lg, animated: false });
};

/**
 * Scrolls to the first invalid field after each submission of `form`. `scrollRef` is for the
 * ScrollView, and `invalidFields` is the value of InvalidFieldsContext.
 */
export const useScrollToError = ({ submitCount, isSubmitting }) => {
  const scrollRef = useRef(null);
  const [invalidFields] = useState(() => new Set());

  useEffect(() => {
    if (!isSubmitting && invalidFields.size > 0) scrollToTopmostView(scrollRef, [...invalidFields]);
  }, [submitCount, isSubmitting, invalidFields]);

  return { scrollRef, invalidFields };
};
