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
    turnOnAlerts: "Activar avisos",
    alertsHint: "Entérate al instante de respuestas y visitas",
  },
  notificationSettings: {
    title: "Ajustes de notificaciones",
    menuHint: "Quién se entera de qué, y cómo",
    noGatewayTitle: "Este servidor no tiene push configurado",
    noGatewayMessage:
      "La app abierta sigue mostrando avisos, y el correo llega a quienes la tienen cerrada.",
    off: "Desactivada",
    noChannels: "Sin canales elegidos",
    noRoles: "Sin roles elegidos",
    everyoneInvolved: "Todos los involucrados",
    channels: "Enviar por",
    recipients: "Enviar a",
    recipientsHint: "Solo se avisa a las personas involucradas, no a todas las que tienen el rol.",
    administratorHint:
      "Incluye a todos los administradores. Al que esté involucrado siempre se le avisa.",
  },
  notificationChannels: {
    inApp: "En la app",
    push: "Push",
    email: "Correo",
  },
  notificationChannelHints: {
    inApp: "Aparece en Notificaciones, con su contador",
    push: "Un aviso en el celular o el computador",
    email: "A quienes fueron invitados o ya ingresaron",
  },
  notificationSections: {
    cases: "Casos",
    appointments: "Citas",
    chat: "Chat",
    projects: "Proyectos",
    reminders: "Recordatorios",
  },
  notificationEvents: {
    case: {
      created: "Caso creado",
      status_changed: "Cambio de estado de un caso",
      commented: "Nuevo comentario en un caso",
      assigned: "Caso asignado",
      visit_requested: "Visita de reparación solicitada",
      due_soon: "Caso que vence en un día",
      overdue: "Caso vencido",
    },
    message: {
      new: "Nuevo mensaje",
    },
    appointment: {
      booked: "Cita agendada",
      cancelled: "Cita cancelada",
      upcoming: "Visita mañana",
    },
    news: {
      published: "Noticia publicada",
    },
    phase: {
      updated: "Etapa actualizada",
    },
    handover: {
      completed: "Acta de entrega firmada",
    },
    warranty: {
      ending: "Garantía que vence en 30 días",
    },
  },
  reminders: {
    appointment: {
      today: "{{type}}: hoy, {{time}}",
      tomorrow: "{{type}}: mañana, {{time}}",
    },
    case: {
      due_soon: "{{number}} vence en menos de un día",
      overdue: "{{number}} está vencido",
    },
    warranty: {
      title: "Una garantía de {{unitCode}} vence el {{date}}",
      body: "{{components}}. Reporta cualquier falla antes de esa fecha para que quede cubierta.",
    },
  },
};
