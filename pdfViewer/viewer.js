const MAX_FITTED_PAGE_WIDTH = 900;
const PAGE_MARGIN = 12;
const REDRAW_DELAY_MS = 300;

/** Scales the document so that its current page fills the container, less the margins. */
const fitPageWidth = (viewer) => {
  const { clientWidth } = viewer.container;
  if (!viewer.pagesCount || clientWidth === 0) return;
  viewer.currentScaleValue = "page-width";
  const pageWidth = Math.min(clientWidth - 2 * PAGE_MARGIN, MAX_FITTED_PAGE_WIDTH);
  viewer.currentScale *= pageWidth / clientWidth;
};

const enablePinchZoom = (viewer, TouchManager) => {
  const { container } = viewer;
  // TouchManager reports screen coordinates, and the page sits below the app's header.
  let screenOffset;
  container.addEventListener(
    "touchstart",
    ({ touches: [touch] }) => {
      screenOffset = { x: touch.screenX - touch.clientX, y: touch.screenY - touch.clientY };
    },
    { passive: true },
  );
  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: ([screenX, screenY], previousDistance, distance) =>
      viewer.updateScale({
        origin: [screenX - screenOffset.x, screenY - screenOffset.y],
        scaleFactor: distance / previousDistance,
        drawingDelay: REDRAW_DELAY_MS,
      }),
  });
};

/** The class through which pdf.js loads its image decoders and symbol fonts. */
const createResourceFactory = (resources) =>
  class {
    async fetch({ filename }) {
      if (!resources[filename]) throw new Error(`The viewer has no resource named ${filename}`);
      const response = await fetch(resources[filename]);
      return new Uint8Array(await response.arrayBuffer());
    }
  };

/**
 * Mounts pdf.js's viewer component, which draws only the pages in view, in `container`.
 * `resources` maps resource names to URLs. `onFailure` receives an error code.
 */
export const createViewer = async ({ container, resources, onPage, onFailure }) => {
  // The components read the library from a global, so the order matters.
  const { AnnotationMode, getDocument, GlobalWorkerOptions, TouchManager } = await import(
    resources.library
  );
  const { EventBus, LinkTarget, PDFLinkService, PDFViewer } = await import(resources.components);
  GlobalWorkerOptions.workerSrc = resources.worker;

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus, externalLinkTarget: LinkTarget.BLANK });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    removePageBorders: true,
    // Form fields are drawn but cannot be filled in, because nothing would save them.
    annotationMode: AnnotationMode.ENABLE,
  });
  linkService.setViewer(viewer);

  const reportPage = () =>
    onPage({ pageNumber: viewer.currentPageNumber, pageCount: viewer.pagesCount });
  eventBus.on("pagesinit", () => {
    fitPageWidth(viewer);
    container.scrollTop = 0;
  });
  eventBus.on("pagechanging", reportPage);
  eventBus.on("pagerendered", ({ error }) =>
    error ? onFailure("pdf_viewer_failed") : reportPage(),
  );
  window.addEventListener("resize", () => fitPageWidth(viewer));
  enablePinchZoom(viewer, TouchManager);

  const loadDocument = async (blob) => {
    const ResourceFactory = createResourceFactory(resources);
    const pdfDocument = await getDocument({
      data: new Uint8Array(await blob.arrayBuffer()),
      isEvalSupported: false,
      StandardFontDataFactory: ResourceFactory,
      WasmFactory: ResourceFactory,
    }).promise;
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.pagesPromise;
  };

  return {
    openBlob: (blob) =>
      loadDocument(blob).catch((error) =>
        onFailure(error.name === "PasswordException" ? "pdf_protected" : "pdf_damaged"),
      ),
    changeZoom: (scaleFactor) => viewer.updateScale({ scaleFactor }),
    showPage: (pageNumber) => linkService.goToPage(pageNumber),
  };
};
