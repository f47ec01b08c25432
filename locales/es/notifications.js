export default {
  notifications: {
    title: "Notificaciones",
    markAllRead: "Marcar todo como leído",
    unread: "Nueva",
    groups: {
      today: "Hoy",
      thisWeek: "Esta semana",
      older: "Anteriores",
    },
    emptyTitle: "Aún no hay notificaciones",
    emptyMessage: "Aquí te avisaremos cuando algo cambie.",
    openInApp: "Abrir en Lintel",
  },
};
