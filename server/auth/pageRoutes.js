import { promisify } from "node:util";
import express from "express";
import { createEmailField, createSchema, createTextField } from "../../rules/validation.js";
import { getNetworkAddress } from "../http/networkAddress.js";
import { createDocumentHeaders } from "../http/securityHeaders.js";
import { getRequestLanguage, getTranslator } from "../i18n.js";
import { renderTemplate } from "../templates/render.js";
import { findPendingSignIn, redeemSignInCode, sendSignInCode } from "./signIn.js";

const PHONE_REDIRECT_URI = "lintel://signed-in";
const CHALLENGE_PATTERN = /^[\w-]{43}$/;
const STATE_PATTERN = /^[\x20-\x7e]{1,256}$/;
const MAX_FORM_BYTES = 4096;
const ERROR_STATUSES = {
  invalidEmail: 422,
  wrongCode: 422,
  expiredCode: 422,
  rateLimited: 429,
  mailFailed: 503,
};

const emailField = createEmailField().required();
const parseFormBody = express.urlencoded({ limit: MAX_FORM_BYTES });
const formSchema = createSchema({
  email: createTextField(MAX_FORM_BYTES).nullable(),
  code: createTextField(MAX_FORM_BYTES).nullable(),
});

// Browsers apply form-action to the redirect that follows a POST, which would block the callback.
const setPageHeaders = promisify(createDocumentHeaders({ formAction: null }));

const isRedirectAllowed = ({ publicUrl, extraRedirectPattern }, redirectUri) =>
  redirectUri === PHONE_REDIRECT_URI ||
  redirectUri === `${publicUrl}/app/signed-in` ||
  Boolean(extraRedirectPattern?.test(redirectUri));

const parseAuthorizationRequest = (settings, query) => {
  const { redirect_uri: redirectUri, state, code_challenge: codeChallenge } = query;
  const isValid =
    [redirectUri, state, codeChallenge].every((value) => typeof value === "string") &&
    isRedirectAllowed(settings, redirectUri) &&
    STATE_PATTERN.test(state) &&
    CHALLENGE_PATTERN.test(codeChallenge);
  if (!isValid) return null;
  const search = new URLSearchParams({
    redirect_uri: redirectUri,
    state,
    code_challenge: codeChallenge,
  });
  return { redirectUri, state, codeChallenge, search };
};

/** Wraps `getPage`, which returns the template data of the next step or a `{redirectUrl}`. */
const createPageHandler =
  (getPage) =>
  async (context, { request, response, body }) => {
    await setPageHeaders(request, response);
    const language = getRequestLanguage(request);
    const sendPage = (status, page) =>
      response
        .status(status)
        .send(renderTemplate("signIn", { ...page, language, t: getTranslator(language) }));

    const authorization = parseAuthorizationRequest(context.settings, request.query);
    if (!authorization) return sendPage(400, { step: "invalid" });

    const page = await getPage(context, { ...authorization, request, body, language });
    if (page.redirectUrl) return response.redirect(303, page.redirectUrl);
    return sendPage(ERROR_STATUSES[page.error] ?? 200, { ...page, search: authorization.search });
  };

const getFirstPage = (context, { codeChallenge, request }) => {
  const pendingSignIn = findPendingSignIn(context, codeChallenge);
  const step = pendingSignIn && !request.query.restart ? "code" : "email";
  return { step, email: pendingSignIn?.email };
};

const submitEmail = async (context, { codeChallenge, request, body, language }) => {
  if (!emailField.isValidSync(body.email)) {
    return { step: "email", email: body.email, error: "invalidEmail" };
  }
  const email = emailField.cast(body.email);
  const networkAddress = getNetworkAddress(request);
  const { error } = await sendSignInCode(context, {
    email,
    networkAddress,
    codeChallenge,
    language,
  });
  return { step: error ? "email" : "code", email, error };
};

const submitCode = async (context, { codeChallenge, redirectUri, state, body }) => {
  const code = (body.code ?? "").replace(/[\s-]/g, "");
  const grant = await context.db.write(() => redeemSignInCode(context, codeChallenge, code));
  if (!grant) {
    const pendingSignIn = findPendingSignIn(context, codeChallenge);
    return pendingSignIn
      ? { step: "code", email: pendingSignIn.email, error: "wrongCode" }
      : { step: "email", error: "expiredCode" };
  }
  const callbackUrl = `${redirectUri}?${new URLSearchParams({ grant, state })}`;
  // Android browsers open a custom scheme reliably only from a tap on a link.
  return redirectUri.startsWith("http")
    ? { redirectUrl: callbackUrl }
    : { step: "done", callbackUrl };
};

const FORM_ROUTE = { method: "post", isPublic: true, parseBody: parseFormBody, body: formSchema };

export const signInPageRoutes = [
  {
    method: "get",
    path: "/auth/sign-in",
    isPublic: true,
    respond: createPageHandler(getFirstPage),
  },
  { ...FORM_ROUTE, path: "/auth/sign-in", respond: createPageHandler(submitEmail) },
  { ...FORM_ROUTE, path: "/auth/code", respond: createPageHandler(submitCode) },
];
