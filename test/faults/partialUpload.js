import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import { createFileForm } from "../../dev/httpClient.js";
import { createPdf } from "../support/sampleFiles.js";

export const UPLOAD_CONTENT = Buffer.concat([await createPdf()], 256 * 1024);

/** Sends the first half of an upload, after the server has confirmed the request's headers. */
export const startPartialUpload = async (serverUrl, user) => {
  const form = new Response(createFileForm(UPLOAD_CONTENT, "plan.pdf"));
  const body = Buffer.from(await form.arrayBuffer());
  const midpoint = Math.floor(body.length / 2);
  const request = createRequest(`${serverUrl}/files`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": form.headers.get("content-type"),
      "Content-Length": body.length,
      Expect: "100-continue",
    },
  });
  // Aborting emits ECONNRESET.
  request.on("error", () => {});
  await once(request, "continue");
  request.write(body.subarray(0, midpoint));

  return {
    abort: () => request.destroy(),
    async finish() {
      request.end(body.subarray(midpoint));
      const [response] = await once(request, "response");
      return { status: response.statusCode, body: await json(response) };
    },
  };
};
