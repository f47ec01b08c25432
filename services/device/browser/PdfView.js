import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

// Expo's dev server serves public/ at the root, and an export has it under the base URL.
const PUBLIC_PATH = process.env.NODE_ENV === "production" ? process.env.EXPO_BASE_URL : "";
const FRAME_STYLE = { flex: 1, border: 0 };

/**
 * Shows the PDF at the local `uri` in the page built from pdfViewer/, whose events go to `onEvent`.
 * `ref.callViewer(method, argument)` calls that page.
 */
const PdfView = ({ ref, uri, title, onEvent }) => {
  const frameRef = useRef(null);
  const callViewer = (method, argument) =>
    frameRef.current?.contentWindow.pdfViewer[method](argument);
  useImperativeHandle(ref, () => ({ callViewer }));

  const sendDocument = async () => callViewer("openBlob", await (await fetch(uri)).blob());

  const handleMessage = useEffectEvent(({ source, data }) => {
    if (source !== frameRef.current?.contentWindow) return;
    const event = JSON.parse(data);
    if (event.type === "ready") {
      sendDocument().catch(() => onEvent({ type: "failed", code: "pdf_viewer_failed" }));
    }
    onEvent(event);
  });

  useEffect(() => {
    const listener = (message) => handleMessage(message);
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={title}
      src={`${PUBLIC_PATH}/pdf-viewer/index.html`}
      style={FRAME_STYLE}
    />
  );
};

export default PdfView;
