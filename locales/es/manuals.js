export default {
  errors: {
    pdf_damaged: "Este PDF está dañado. Inténtalo de nuevo o pide otra copia a quien lo envió.",
    pdf_protected: "Este PDF pide contraseña. Compártelo o guárdalo y ábrelo en otra aplicación.",
    pdf_viewer_failed:
      "El visor no pudo mostrarlo. Inténtalo de nuevo, o compártelo o guárdalo y ábrelo en otra aplicación.",
  },
  documents: {
    untitled: "Documento",
    share: "Compartir o guardar",
    downloading: "Descargando",
    kept: "Disponible sin conexión",
    notKept: "Sin espacio para guardar una copia",
    openFailed: "No se pudo abrir este documento",
    needsConnection: "No está en este dispositivo. Conéctate a internet e inténtalo de nuevo.",
    pagePosition: "Pág. {{pageNumber}} de {{pageCount}}",
    previousPage: "Página anterior",
    nextPage: "Página siguiente",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
  },
  manuals: {
    title: "Manuales",
    upload: "Subir un PDF",
    publish: "Subir",
    edit: "Editar manual",
    delete: "Eliminar manual",
    deleteMessage: "Los clientes del proyecto ya no podrán abrirlo.",
    audienceHint: "Lo verán todos los clientes de {{project}}.",
    offlineHint:
      "Los manuales que abres quedan en este dispositivo para que los leas sin conexión.",
    emptyTitle: "Aún no hay manuales",
    emptyMessage:
      "Aquí aparecerán las guías de tu vivienda. Si necesitas una ya, pídela en la oficina del proyecto.",
    emptyStaffMessage: "Sube el manual del propietario y otras guías, en PDF de hasta 20 MB.",
  },
};
