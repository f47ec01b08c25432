import { useCallback, useEffect, useState } from "react";
import { useResource } from "../../hooks/useResource.js";
import { MINUTE_MS } from "../../rules/time.js";
import { useDiscardKeptCopies, useOpenDocument } from "../../services/queries/documents.js";
import { AppError } from "../../utils/errors.js";

const FIRST_PAGE_TIMEOUT_MS = MINUTE_MS;

/**
 * Obtains the local `file` for a PdfView, and tracks that view through `handleViewerEvent`.
 * `position` is null until the first page is drawn.
 */
export const usePdfDocument = (fileKey, shouldKeep) => {
  const openDocument = useOpenDocument();
  const discardKeptCopies = useDiscardKeptCopies();
  const [progress, setProgress] = useState(0);
  const [position, setPosition] = useState(null);
  const [viewerError, setViewerError] = useState(null);
  const { resource: file, error: downloadError } = useResource(
    useCallback(
      () => openDocument({ fileKey, shouldKeep, onProgress: setProgress }),
      [openDocument, fileKey, shouldKeep],
    ),
  );

  // A viewer page that fails to load sends no event.
  const isAwaitingViewer = Boolean(file) && !position && !viewerError;
  useEffect(() => {
    if (!isAwaitingViewer) return undefined;
    const timer = setTimeout(
      () => setViewerError(new AppError("pdf_viewer_failed")),
      FIRST_PAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [isAwaitingViewer]);

  const handleViewerEvent = (event) => {
    if (event.type === "page") setPosition(event);
    if (event.type === "failed") setViewerError(new AppError(event.code));
    // Without its kept copy, a retry downloads the file again.
    if (event.code === "pdf_damaged" && file.isKept) discardKeptCopies([fileKey]);
  };

  return { file, progress, position, error: downloadError ?? viewerError, handleViewerEvent };
};
