import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { colors } from "../../../styles/index.js";

// This gives the page a secure origin. Nothing is requested from it, and .invalid never resolves.
const PAGE_ORIGIN = "https://pdf-viewer.invalid";
const PAGE_URL = `${PAGE_ORIGIN}/`;
// A multiple of 4, so that each chunk is valid base64.
const CHUNK_LENGTH = 512 * 1024;

const readPageHtml = async () => {
  const [asset] = await Asset.loadAsync(require("../../../assets/generated/pdfViewer.html"));
  return new File(asset.localUri).text();
};

const isViewerPage = ({ url }) => url.startsWith(PAGE_URL) || url === "about:blank";

/**
 * Shows the PDF at the local `uri` in the page built from pdfViewer/, because Android's WebView
 * has no PDF support. It has the props of the browser's PdfView.
 */
const PdfView = ({ ref, uri, title, onEvent }) => {
  const webViewRef = useRef(null);
  const [source, setSource] = useState(null);
  const reportFailure = () => onEvent({ type: "failed", code: "pdf_viewer_failed" });
  const handleReadError = useEffectEvent(reportFailure);

  useEffect(() => {
    readPageHtml().then(
      (html) => setSource({ html, baseUrl: PAGE_URL }),
      () => handleReadError(),
    );
  }, []);

  const callViewer = (method, argument = null) =>
    webViewRef.current?.injectJavaScript(
      `window.pdfViewer.${method}(${JSON.stringify(argument)}); true;`,
    );
  useImperativeHandle(ref, () => ({ callViewer }));

  const sendDocument = async () => {
    const base64 = await new File(uri).base64();
    for (let offset = 0; offset < base64.length; offset += CHUNK_LENGTH) {
      callViewer("appendChunk", base64.slice(offset, offset + CHUNK_LENGTH));
    }
    callViewer("openChunks");
  };

  const handleMessage = ({ nativeEvent }) => {
    const event = JSON.parse(nativeEvent.data);
    if (event.type === "ready") {
      sendDocument().catch(() => onEvent({ type: "failed", code: "pdf_damaged" }));
    }
    onEvent(event);
  };

  if (!source) return null;
  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={title}
      // A link to any other origin opens in the system browser.
      originWhitelist={[PAGE_ORIGIN]}
      onShouldStartLoadWithRequest={isViewerPage}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      // Android would scale the selectable text layer out of line with the drawn page.
      textZoom={100}
      bounces={false}
      onMessage={handleMessage}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
      style={styles.webView}
    />
  );
};

const styles = StyleSheet.create({ webView: { backgroundColor: colors.transparent } });

export default PdfView;
