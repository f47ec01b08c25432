export default {
  home: {
    title: "Inicio",
    greetings: {
      morning: "Buenos días",
      afternoon: "Buenas tardes",
      evening: "Buenas noches",
    },
    workSection: "Tu trabajo",
    serviceSection: "Servicio al cliente",
    homeSection: "Tu hogar",
    openCases: "Casos abiertos",
    latestNews: "Últimas noticias",
    dueFirst: "Vencen primero",
    delivered: "Ya es tu hogar",
    deliveredOn: "Entregado el {{date}}.",
    percentBuilt: "Obra al {{percent}} %",
    phaseUnderWay: "En curso: {{phase}}.",
    plannedFinish: "Fin previsto: {{month}}.",
    reportIssue: "Reportar falla",
    seeProgress: "Ver avance",
  },
  setup: {
    title: "Configura Lintel",
    stepsLeft_one: "Falta {{count}} paso para que los compradores sigan su vivienda.",
    stepsLeft_other: "Faltan {{count}} pasos para que los compradores sigan su vivienda.",
    steps: {
      user: "Crea tu primer usuario",
      project: "Crea un proyecto",
      units: "Agrega sus unidades",
      phases: "Planea sus etapas",
    },
  },
};
