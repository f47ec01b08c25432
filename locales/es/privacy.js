export default {
  privacy: {
    title: "Tus datos",
    menuHint: "Descarga una copia o pide que se eliminen",
    exportTitle: "Obtén una copia",
    exportMessage:
      "Un archivo ZIP con tu perfil, casos, citas, entregas, chats y notificaciones, con sus fotos y documentos.",
    export: "Descargar mis datos",
    fileName: "lintel-mis-datos.zip",
    deletionTitle: "Elimina tu cuenta",
    deletedLabel: "Qué se elimina",
    deletedText:
      "Nombre, correo, inicios de sesión, notificaciones y chats con sus archivos. Las próximas citas se cancelan.",
    keptLabel: "Qué se conserva y por qué",
    keptText:
      "Los casos con sus fotos y las citas pasadas quedan con la vivienda bajo un nombre anónimo, porque sus garantías dependen de ese historial. El acta de entrega conserva el nombre y la firma, porque es la prueba de la entrega.",
    request: "Pedir la eliminación",
    requestTitle: "¿Pedir que se elimine tu cuenta?",
    requestMessage:
      "Cuando un administrador lo complete, no podrás ingresar ni descargar tus datos. Hasta entonces puedes retirar la solicitud.",
    sendRequest: "Enviar solicitud",
    pendingTitle: "Eliminación solicitada el {{date}}",
    pendingMessage:
      "Un administrador la completará. Mientras tanto, tu cuenta funciona como siempre.",
    withdraw: "Retirar solicitud",
    anonymousName: "Cliente anónimo",
  },
  deletionRequests: {
    title: "Solicitudes de eliminación",
    menuHint: "Clientes que pidieron eliminar su cuenta",
    requestedOn: "Solicitada",
    viewClient: "Ver cliente",
    anonymize: "Anonimizar",
    confirmTitle: "¿Anonimizar a {{name}}?",
    confirmMessage:
      "Perderá el acceso y ya no podrás escribirle sobre sus casos abiertos. No se puede deshacer.",
    emptyTitle: "No hay solicitudes pendientes",
    emptyMessage:
      "Los clientes la piden desde su perfil. Los administradores reciben un correo cuando alguien lo hace.",
    mailSubject: "Un cliente pidió eliminar su cuenta",
    mailBody: "Revisa la solicitud y complétala en Administración, Solicitudes de eliminación.",
  },
  errors: {
    deletion_not_requested: "Esta persona no tiene una solicitud de eliminación pendiente.",
    deletion_of_staff:
      "Esta persona ahora tiene un rol del equipo. Solo se puede anonimizar a clientes.",
    user_anonymized: "Esta cuenta fue anonimizada y no se puede cambiar.",
  },
};
