export default {
  caseQueue: {
    title: "Bandeja",
    search: "Número, unidad, cliente o texto",
    assignee: "Responsable",
    me: "Yo",
    allActive: "Todos sin resolver",
    needsReassigning: "Por reasignar",
    views: {
      overdue: "Vencidos",
      dueToday: "Vencen hoy",
      unassigned: "Sin asignar",
    },
    moves: {
      in_review: "Iniciar revisión",
      in_progress: "Iniciar trabajo",
      resolved: "Marcar resuelto",
      closed: "Cerrar caso",
      rejected: "Rechazar",
    },
    rejectionReason: "Motivo para el cliente",
    closeWarning:
      "El cliente aún puede reabrir este caso hasta el {{date}}. Si lo cierras, ya no podrá.",
    chooseCase: "Elige un caso para verlo aquí",
    emptyTitle: "La bandeja está al día",
    emptyMessage: "Los casos nuevos aparecen aquí cuando los clientes los envían.",
  },
};
