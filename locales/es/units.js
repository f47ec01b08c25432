export default {
  unitStatuses: {
    unsold: "Sin vender",
    sold: "Vendida",
    delivered: "Entregada",
  },
  units: {
    search: "Unidad o propietario",
    delivery: "Entrega",
    emptyMessage: "Verás las unidades de los proyectos, clientes y casos que atiendes.",
    edit: "Editar unidad",
    changeOwner: "Cambiar propietario",
    addOwner: "Agregar propietario",
    newClient: "Nuevo cliente",
    addClient: "Agregar cliente",
    openOwner: "Abrir a {{name}}",
    ownersHint: "En una reventa, desmarca al vendedor y marca o agrega al comprador.",
    ownersSaved: "Propietarios guardados",
    resaleWarning_one:
      "{{names}} perderá el acceso a esta unidad y a sus casos, y se cancelarán sus próximas citas en ella. El equipo conserva todo el historial.",
    resaleWarning_other:
      "{{names}} perderán el acceso a esta unidad y a sus casos, y se cancelarán sus próximas citas en ella. El equipo conserva todo el historial.",
    coOwnerWarning:
      "Un copropietario también ve los casos, las citas y la entrega de {{names}} en esta unidad.",
    noOpenCases: "No hay casos abiertos.",
    finishedCases: "Casos terminados",
    upcomingAppointments: "Próximas citas",
    pastAppointments: "Citas anteriores",
    noAppointments: "No hay citas agendadas.",
    book: "Agendar una cita",
    noWarranties: "Aún no hay garantías. Empiezan en la fecha de entrega.",
    allWarranties: "Ver las {{total}} garantías",
    openWarranties: "Abrir garantías",
  },
};
