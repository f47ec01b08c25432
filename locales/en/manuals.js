export default {
  errors: {
    pdf_damaged: "This PDF is damaged. Try again, or ask the sender for a new copy.",
    pdf_protected: "This PDF needs a password. Share or save it, and open it in another app.",
    pdf_viewer_failed:
      "The viewer could not show it. Try again, or share or save it and open it in another app.",
  },
  documents: {
    untitled: "Document",
    share: "Share or save",
    downloading: "Downloading",
    kept: "Available offline",
    notKept: "No room to keep an offline copy",
    openFailed: "This document could not be opened",
    needsConnection: "It is not on this device. Connect to the internet and try again.",
    pagePosition: "Page {{pageNumber}} of {{pageCount}}",
    previousPage: "Previous page",
    nextPage: "Next page",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
  },
  manuals: {
    title: "Manuals",
    upload: "Upload a PDF",
    publish: "Upload",
    edit: "Edit manual",
    delete: "Delete manual",
    deleteMessage: "The project's clients will no longer be able to open it.",
    audienceHint: "Every client of {{project}} will see it.",
    offlineHint: "A manual you open stays on this device, so you can read it offline.",
    emptyTitle: "No manuals yet",
    emptyMessage:
      "Guides to your home will appear here. Ask the project office if you need one now.",
    emptyStaffMessage: "Upload the owner's manual and other guides, as PDFs of up to 20 MB.",
  },
};
