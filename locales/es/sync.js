export default {
  sync: {
    offline: "Sin conexión. Ves lo último que se cargó.",
    offlineWithItems_one: "Sin conexión. {{count}} elemento se enviará después.",
    offlineWithItems_other: "Sin conexión. {{count}} elementos se enviarán después.",
    pending: "Pendiente",
    notReceived: "La oficina aún no lo ha recibido.",
    refused: "No se envió",
    notCachedTitle: "No disponible sin conexión",
    notCachedMessage: "Se cargará cuando vuelvas a tener conexión.",
    draftRestored: "Este es el borrador que no habías enviado.",
    continueDraft: "Continuar borrador",
    startOver: "Empezar de nuevo",
  },
  errors: {
    outbox_full: "Ya hay {{max}} elementos esperando envío. Conéctate para enviarlos primero.",
  },
};
