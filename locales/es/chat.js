export default {
  chat: {
    title: "Chat",
    new: "Nuevo chat",
    search: "Buscar por nombre",
    writeMessage: "Escribe un mensaje",
    writeTo: "Escribir a {{name}}",
    chooseConversation: "Elige una conversación",
    emptyTitle: "Aún no hay conversaciones",
    emptyStaffMessage: "Escribe a un cliente o espera su primer mensaje.",
    noTeam: "Por ahora no tienes a nadie asignado. Comunícate con la oficina del proyecto.",
    noMessages: "Aún no hay mensajes",
    noMessagesHint: "Envía a {{name}} un mensaje, una foto, un video o un PDF.",
    ownSummary: "Tú: {{summary}}",
    sent: "Enviado",
    read: "Leído",
    today: "Hoy",
    yesterday: "Ayer",
    jumpToLatest: "Ir al último mensaje",
    attachmentKinds: {
      image: "Foto",
      video: "Video",
    },
    unavailable: "Ya no está disponible",
    closedTitle: "{{name}} ya no está disponible aquí",
    closedClientMessage: "Aún puedes leer esta conversación. De ahora en adelante, escribe a:",
    closedInactiveClient:
      "Su cuenta está desactivada. Escribe al propietario actual de la unidad o consulta a un administrador.",
    closedFormerClient:
      "Ya no está entre tus clientes. Un administrador puede decirte quién le atiende ahora.",
    start: "Iniciar un chat",
    openUnit: "Abrir la unidad {{code}}",
  },
  notices: {
    messageNew: "Mensaje de {{name}}",
  },
  errors: {
    conversation_closed: "Esta persona ya no puede recibir tus mensajes.",
    contact_not_found: "No puedes iniciar un chat con esta persona.",
  },
  files: {
    openPhoto: "Abrir foto: {{name}}",
  },
};
