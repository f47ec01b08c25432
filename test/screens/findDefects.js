import { RESOURCES } from "../../locales/index.js";

const SECTION_NAMES = Object.keys(RESOURCES.en.translation).join("|");
const RAW_TEXT_PATTERN = new RegExp(
  `\\b(?:${SECTION_NAMES})\\.(?!pdf\\b)\\w+|\\{\\{\\w+\\}\\}|\\b(?:undefined|NaN)\\b`,
  "g",
);
const FAILURE_KEYS = [
  "errors.not_permitted",
  "errors.not_found",
  "common.loadFailed",
  "common.screenFailed",
];

/** Runs in the page. Returns its visible text and its accessible labels. */
const readPageText = () =>
  [
    document.body.innerText,
    ...[...document.querySelectorAll("[aria-label]")].map((element) => element.ariaLabel),
  ].join("\n");

/** Runs in the page. Describes content beyond the viewport's sides and words split over lines. */
const findLayoutDefects = () => {
  const isShown = (element) => element.checkVisibility({ opacityProperty: true });
  const isInHorizontalScroller = (element) =>
    element !== document.body &&
    (getComputedStyle(element).overflowX === "auto" ||
      isInHorizontalScroller(element.parentElement));
  const isOverflowing = (element, { left, right }) =>
    (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);

  const defects = [];
  if (document.documentElement.scrollWidth > innerWidth) defects.push("overflow: document");
  for (const control of document.querySelectorAll("button, input, textarea")) {
    if (isShown(control) && isOverflowing(control, control.getBoundingClientRect())) {
      defects.push(`overflow: ${control.ariaLabel ?? control.textContent}`);
    }
  }
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!isShown(element) || getComputedStyle(element).textOverflow === "ellipsis") continue;
    for (const { 0: word, index } of node.data.matchAll(/\p{L}+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) defects.push(`split word: ${word}`);
      if (isOverflowing(element, range.getBoundingClientRect())) defects.push(`overflow: ${word}`);
    }
  }
  return defects;
};

/** Describes each raw locale key, error state, horizontal overflow and split word in `page`. */
export const findDefects = async (page, t) => {
  const text = await page.evaluate(readPageText);
  return [
    ...(text.match(RAW_TEXT_PATTERN) ?? []).map((match) => `raw text: ${match}`),
    ...FAILURE_KEYS.filter((key) => text.includes(t(key))).map((key) => `error state: ${key}`),
    ...new Set(await page.evaluate(findLayoutDefects)),
  ];
};
