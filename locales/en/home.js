export default {
  home: {
    title: "Home",
    greetings: {
      morning: "Good morning",
      afternoon: "Good afternoon",
      evening: "Good evening",
    },
    workSection: "Your work",
    serviceSection: "Client service",
    homeSection: "Your home",
    openCases: "Open cases",
    latestNews: "Latest news",
    dueFirst: "Due first",
    delivered: "Welcome home",
    deliveredOn: "Delivered on {{date}}.",
    percentBuilt: "{{percent}}% built",
    phaseUnderWay: "{{phase}} under way.",
    plannedFinish: "Finish planned for {{month}}.",
    reportIssue: "Report issue",
    seeProgress: "See progress",
  },
  setup: {
    title: "Set up Lintel",
    stepsLeft_one: "{{count}} step left before buyers can follow their home.",
    stepsLeft_other: "{{count}} steps left before buyers can follow their home.",
    steps: {
      user: "Create your first user",
      project: "Create a project",
      units: "Add its units",
      phases: "Plan its phases",
    },
  },
};
