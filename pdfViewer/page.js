/*
 * The bridge between the viewer and its host, which is a WebView on phones and an iframe's parent
 * in browsers. The host calls `window.pdfViewer`, and receives these events as JSON messages:
 *   {type: "ready"}                        `window.pdfViewer` exists
 *   {type: "page", pageNumber, pageCount}  a page was drawn, or the current page changed
 *   {type: "failed", code}                 `errors.<code>` in locales/ says why
 */

const resources = JSON.parse(document.getElementById("resources").textContent);

const sendEvent = (event) =>
  (window.ReactNativeWebView ?? window.parent).postMessage(JSON.stringify(event));

const reportFailure = (code) => sendEvent({ type: "failed", code });

const decodeBase64 = (base64) => {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_byte, index) => binary.charCodeAt(index));
};

const startViewer = async () => {
  const { createViewer } = await import(resources.viewer);
  const viewer = await createViewer({
    container: document.getElementById("container"),
    resources,
    onPage: (position) => sendEvent({ type: "page", ...position }),
    onFailure: reportFailure,
  });
  const chunks = [];

  window.pdfViewer = {
    ...viewer,
    appendChunk: (base64) => chunks.push(decodeBase64(base64)),
    openChunks: () => viewer.openBlob(new Blob(chunks.splice(0))),
  };
  sendEvent({ type: "ready" });
};

startViewer().catch(() => reportFailure("pdf_viewer_failed"));
