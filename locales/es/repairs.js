export default {
  errors: {
    visit_case_inactive: "Este caso ya no está abierto, así que no necesita visita.",
    visit_other_unit: "Esa visita es para otra unidad.",
  },
  notices: {
    visitRequested: "{{number}} necesita una visita: elige un horario",
  },
  visitEvents: {
    visit_requested: "Visita solicitada",
    visit_withdrawn: "La visita ya no es necesaria",
    visit_booked: "Visita agendada para el {{start}}",
    visit_moved: "Visita reprogramada para el {{start}}",
    visit_cancelled: "Visita del {{start}} cancelada",
    visit_done: "Visita del {{start}} realizada",
    visit_no_show: "Nadie atendió la visita del {{start}}",
  },
  repairs: {
    visit: "Visita de reparación",
    coveredCases: "Casos de esta visita",
    promptTitle: "¿Cuándo podemos ir?",
    promptMessage: "Elige un horario para la reparación.",
    pickTime: "Elegir horario",
    request: "Solicitar una visita",
    sendRequest: "Enviar solicitud",
    requestMessage: "Mensaje al propietario (opcional)",
    requestHint: "El propietario elige uno de los horarios de inspección libres del proyecto.",
    awaitingOwner: "El propietario aún no ha elegido horario.",
    bookForOwner: "Agendar por el propietario",
    withdraw: "Retirar solicitud",
    otherCases: "Revisar también",
    addToVisit: "Agregar a esta visita",
    added: "Caso agregado a la visita",
    atLimit:
      "Cada cliente puede tener {{max}} citas próximas por proyecto. Agrega este caso a una visita ya agendada.",
    alreadyBooked: "Ya agendado",
    newTime: "O elige un nuevo horario",
  },
};
