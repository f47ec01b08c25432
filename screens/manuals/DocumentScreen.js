import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "../../components/common/Button.js";
import EmptyState from "../../components/common/EmptyState.js";
import ProgressBar from "../../components/common/ProgressBar.js";
import Spinner from "../../components/common/Spinner.js";
import HeaderButton from "../../components/layout/HeaderButton.js";
import ScreenFrame from "../../components/layout/ScreenFrame.js";
import { useDevice } from "../../context/DeviceContext.js";
import { useIsOnline } from "../../context/SyncContext.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { colors, layout } from "../../styles/index.js";
import { getErrorMessage } from "../../utils/errors.js";
import { showErrorToast } from "../../utils/toasts.js";
import PdfToolbar from "./PdfToolbar.js";
import { usePdfDocument } from "./usePdfDocument.js";

const ShareButton = ({ uri, title }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const name = /\.pdf$/i.test(title) ? title : `${title}.pdf`;
  const handlePress = () =>
    device
      .shareFile(uri, { name, mime: "application/pdf" })
      .catch((error) => showErrorToast(getErrorMessage(error, t)));
  return <HeaderButton icon="share-outline" label={t("documents.share")} onPress={handlePress} />;
};

const LoadingOverlay = ({ progress }) => {
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.overlay]}>
      <Spinner />
      {progress > 0 && progress < 1 && (
        <ProgressBar
          percent={progress * 100}
          label={t("documents.downloading")}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const FailureState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const needsConnection = !useIsOnline() && error.code === "download_failed";
  return (
    <EmptyState
      icon={needsConnection ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("documents.openFailed")}
      message={needsConnection ? t("documents.needsConnection") : getErrorMessage(error, t)}
    >
      <Button title={t("common.retry")} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
};

const DocumentViewer = ({ fileKey, title, shouldKeep, onRetry }) => {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const viewRef = useRef(null);
  const { file, progress, position, error, handleViewerEvent } = usePdfDocument(
    fileKey,
    shouldKeep,
  );
  const isShown = Boolean(position) && !error;

  const toolbar = isShown && (
    <PdfToolbar
      position={position}
      onShowPage={(pageNumber) => viewRef.current.callViewer("showPage", pageNumber)}
      onZoom={(factor) => viewRef.current.callViewer("changeZoom", factor)}
    />
  );

  return (
    <ScreenFrame
      isFullWidth
      title={title}
      subtitle={isShown && shouldKeep && t(file.isKept ? "documents.kept" : "documents.notKept")}
      actions={file && <ShareButton uri={file.uri} title={title} />}
      footer={toolbar}
    >
      {error && <FailureState error={error} onRetry={onRetry} />}
      {!error && file && (
        <PdfView ref={viewRef} uri={file.uri} title={title} onEvent={handleViewerEvent} />
      )}
      {!error && !position && <LoadingOverlay progress={progress} />}
    </ScreenFrame>
  );
};

/** The one PDF viewer: manuals, and the PDFs of chats and cases. */
const DocumentScreen = ({ params: { fileKey, name, keep } }) => {
  const { t } = useTranslation();
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <DocumentViewer
      key={`${fileKey}:${attemptCount}`}
      fileKey={fileKey}
      title={name || t("documents.untitled")}
      shouldKeep={keep === "true"}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
};

const styles = StyleSheet.create({
  overlay: { backgroundColor: colors.page },
  progress: { width: 200 },
});

export default DocumentScreen;
