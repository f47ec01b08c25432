export default {
  errors: {
    project_name_taken: "Another project already has this name.",
    unit_code_taken: "This project already has a unit with this code.",
    too_many_phases: "A project can have up to {{max}} phases.",
    phases_exist: "This project already has phases.",
  },
  validation: {
    timeZone: "Choose a time zone from the list.",
  },
  notices: {
    phaseUpdated: {
      title: "{{phase}}: {{percent}}% complete",
      body: "{{project}} is {{total}}% built.",
    },
  },
  standardPhases: {
    groundwork: "Groundwork",
    foundations: "Foundations",
    structure: "Structure",
    envelope: "Walls and roof",
    services: "Services",
    finishes: "Finishes",
  },
  phaseStatuses: {
    not_started: "Not started",
    in_progress: "In progress",
    done: "Done",
  },
};
