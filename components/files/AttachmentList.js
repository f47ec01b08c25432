import { getFileKind } from "../../rules/files.js";
import PdfLink from "./PdfLink.js";
import PhotoGrid from "./PhotoGrid.js";
import VideoPlayer from "./VideoPlayer.js";

/** Stored attachments: photos as thumbnails, then videos, then PDFs. */
const AttachmentList = ({ attachments }) => {
  const filterByKind = (kind) => attachments.filter((file) => getFileKind(file.mime) === kind);
  const photos = filterByKind("image");
  return (
    <>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {filterByKind("video").map((file) => (
        <VideoPlayer key={file.fileKey} file={file} />
      ))}
      {filterByKind("pdf").map((file) => (
        <PdfLink key={file.fileKey} file={file} />
      ))}
    </>
  );
};

export default AttachmentList;
