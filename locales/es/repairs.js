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
};
