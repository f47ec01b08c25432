export default {
  errors: {
    project_name_taken: "Otro proyecto ya tiene este nombre.",
    unit_code_taken: "Este proyecto ya tiene una unidad con este código.",
    too_many_phases: "Un proyecto puede tener hasta {{max}} etapas.",
    phases_exist: "Este proyecto ya tiene etapas.",
  },
  validation: {
    timeZone: "Elige una zona horaria de la lista.",
  },
  notices: {
    phaseUpdated: {
      title: "{{phase}}: {{percent}} % de avance",
      body: "{{project}} lleva un {{total}} % de avance.",
    },
  },
  standardPhases: {
    groundwork: "Preliminares",
    foundations: "Cimentación",
    structure: "Estructura",
    envelope: "Muros y cubierta",
    services: "Instalaciones",
    finishes: "Acabados",
  },
  phaseStatuses: {
    not_started: "Sin iniciar",
    in_progress: "En curso",
    done: "Terminada",
  },
};
