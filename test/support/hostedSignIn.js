import { createSecret, hashSecret } from "../../server/auth/secrets.js";

/** One run through the hosted sign-in page, as a browser without scripts makes it. */
export const createHostedSignIn = (
  serverUrl,
  { redirectUri = `${serverUrl}/app/signed-in`, headers } = {},
) => {
  const verifier = createSecret();
  const query = new URLSearchParams({
    redirect_uri: redirectUri,
    state: "state-1",
    code_challenge: hashSecret(verifier),
  });

  const requestPage = async (path, fields) => {
    const form = fields && { method: "POST", body: new URLSearchParams(fields) };
    const response = await fetch(`${serverUrl}${path}?${query}`, {
      redirect: "manual",
      headers,
      ...form,
    });
    const grant = URL.parse(response.headers.get("location"))?.searchParams.get("grant");
    return { status: response.status, html: await response.text(), grant };
  };

  return {
    verifier,
    openPage: () => requestPage("/auth/sign-in"),
    submitEmail: (email) => requestPage("/auth/sign-in", { email }),
    submitCode: (code) => requestPage("/auth/code", { code }),
  };
};

export const readLatestCode = (inbox) =>
  inbox.findLast((mail) => /^\d{6} /.test(mail.subject)).subject.slice(0, 6);
