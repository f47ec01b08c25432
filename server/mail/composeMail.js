import { renderTemplate } from "../templates/render.js";

/**
 * Builds a branded mail with an HTML and a plain-text body.
 *
 * @param content `{to, subject, heading, paragraphs, code?, action?: {label, url}}`
 */
export const composeMail = (content) => {
  const { to, subject, heading, paragraphs, code, action } = content;
  const textBlocks = [heading, code, ...paragraphs, action && `${action.label}: ${action.url}`];
  return {
    to,
    subject,
    text: textBlocks.filter(Boolean).join("\n\n"),
    html: renderTemplate("mail", content),
  };
};
