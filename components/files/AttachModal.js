import { useState } from "react";
import { useDevice } from "../../context/DeviceContext.js";
import { useServices } from "../../context/ServicesContext.js";
import { usePickTracking } from "../../hooks/usePendingPick.js";
import { useTranslation } from "../../hooks/useTranslation.js";
import { MIME_TYPES } from "../../rules/files.js";
import { importAsset } from "../../services/PickerService.js";
import { getErrorMessage } from "../../utils/errors.js";
import Button from "../common/Button.js";
import ErrorBanner from "../common/ErrorBanner.js";
import SheetModal from "../modals/SheetModal.js";

const ALL_KINDS = Object.keys(MIME_TYPES);
const DENIAL_CODES = ["camera_denied", "gallery_denied"];

const SOURCES = [
  { name: "camera", picker: "takePhoto", icon: "camera-outline", kind: "image" },
  { name: "video", picker: "recordVideo", icon: "videocam-outline", kind: "video" },
  { name: "gallery", picker: "pickFromGallery", icon: "images-outline", kind: "image" },
  { name: "file", picker: "pickDocuments", icon: "document-outline" },
];

const SourceButtons = ({ kinds, importingSource, disabled, onPick }) => {
  const { t } = useTranslation();
  return SOURCES.filter(({ kind }) => !kind || kinds.includes(kind)).map((source, index) => (
    <Button
      key={source.name}
      title={t(`files.sources.${source.name}`)}
      icon={source.icon}
      variant={index === 0 ? "primary" : "secondary"}
      loading={importingSource === source}
      disabled={disabled}
      onPress={() => onPick(source)}
    />
  ));
};

/**
 * Offers camera, gallery and file, and calls `onAttach` with local files, `{id, name, mime, bytes}`.
 * It stays open during the pick, because iOS cannot present a picker from a closing modal.
 * `recoveryKey` tells apart the attach sheets of one screen; see `usePickTracking`.
 */
const AttachModal = ({
  visible,
  kinds = ALL_KINDS,
  maxCount,
  attachedCount = 0,
  recoveryKey,
  onAttach,
  onClose,
}) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { storage } = useServices();
  const [importingSource, setImportingSource] = useState(null);
  const [failure, setFailure] = useState(null);
  const trackPick = usePickTracking({ recoveryKey, kinds, onRecover: onAttach });
  const freeCount = maxCount - attachedCount;
  const limitMessage = t("validation.tooManyAttachments", { count: maxCount });

  const handleClose = () => {
    setFailure(null);
    onClose();
  };

  const importAssets = async (assets) => {
    const files = [];
    const messages = assets.length > freeCount ? [limitMessage] : [];
    for (const asset of assets.slice(0, freeCount)) {
      try {
        files.push(await importAsset({ device, storage }, asset, kinds));
      } catch (error) {
        messages.push(`${asset.name}: ${getErrorMessage(error, t)}`);
      }
    }
    if (files.length > 0) onAttach(files);
    if (messages.length > 0) setFailure({ message: messages.join("\n") });
    else handleClose();
  };

  const handlePick = async (source) => {
    setFailure(null);
    try {
      const assets = await trackPick(() =>
        device.pickers[source.picker]({
          maxCount: freeCount,
          includeVideos: kinds.includes("video"),
          mimeTypes: kinds.flatMap((kind) => MIME_TYPES[kind]),
        }),
      );
      setImportingSource(source);
      if (assets.length > 0) await importAssets(assets);
    } catch (error) {
      setFailure({
        message: getErrorMessage(error, t),
        isDenied: DENIAL_CODES.includes(error.code),
      });
    }
    setImportingSource(null);
  };

  return (
    <SheetModal opensSystemPicker visible={visible} title={t("files.attach")} onClose={handleClose}>
      <ErrorBanner message={failure?.message ?? (visible && freeCount <= 0 && limitMessage)} />
      {failure?.isDenied && (
        <Button
          title={t("common.openSettings")}
          variant="plain"
          icon="settings-outline"
          onPress={device.openSettings}
        />
      )}
      <SourceButtons
        kinds={kinds}
        importingSource={importingSource}
        disabled={freeCount <= 0 || importingSource !== null}
        onPick={handlePick}
      />
    </SheetModal>
  );
};

export default AttachModal;
