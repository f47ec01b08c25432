import { Asset } from "expo-asset";
import { File, Paths } from "../fakes/fileSystem.js";

/** Stands in for the page that Metro builds from pdfViewer/. */
export const installViewerPage = () => {
  const pageFile = new File(Paths.cache, "pdfViewer.html");
  pageFile.write("<html></html>");
  jest.spyOn(Asset, "loadAsync").mockResolvedValue([{ localUri: pageFile.uri }]);
};
