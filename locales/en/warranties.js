export default {
  errors: {
    warranty_component_taken: "The template already has this component.",
  },
  validation: {
    warrantyOfUnit: "Choose a warranty of this unit.",
  },
  warrantyStandings: {
    covered: "Under warranty",
    outside: "Outside warranty",
  },
  warranties: {
    title: "Warranties",
    component: "Component",
    standardComponents: {
      finishes: "Finishes",
      plumbing: "Plumbing",
      electrical: "Electrical",
      waterproofing: "Waterproofing",
      structure: "Structure",
    },
    componentExample: "Such as windows or roof",
    months: "Months of cover",
    startDate: "Start date",
    monthCount_one: "{{count}} month",
    monthCount_other: "{{count}} months",
    daysLeft_one: "{{days}} day left",
    daysLeft_other: "{{days}} days left",
    coverLeft: "Cover left",
    statuses: {
      upcoming: "Starts on {{date}}",
      active: "Active",
      endingSoon: "Active · ends soon",
      expired: "Expired",
    },
    reportIssue: "Report issue",
    add: "Add warranty",
    delete: "Delete warranty",
    deleteMessage: "The owners will no longer see it. Cases that name it keep their details.",
    detachHint:
      "Once you change this warranty, it stops following the template and the delivery date.",
    emptyTitle: "No warranties yet",
    emptyClientMessage:
      "They start on the day your home is handed over. If you already have your keys, contact the project office.",
    emptyDeliveredMessage: "Add one here, or apply the project's template to its delivered units.",
    emptyUndeliveredMessage:
      "They are created from the project's template when this unit gets its delivery date.",
    deliveredOn: "Delivery: {{date}}",
    notDelivered: "Not delivered yet",
    caseField: "Warranty component",
    notSure: "Not sure",
    outsideMessage:
      "This cover ended on {{date}}. You can still send it, and the office will handle it as a request.",
    sendAsRequest: "Send as a request",
    coverEnd: {
      covered: "Cover ends on {{date}}",
      outside: "Cover ended on {{date}}",
    },
    caseComponent: "Warranty: {{component}}",
  },
  warrantyTemplate: {
    title: "Warranty template",
    hint: "Each unit gets these warranties, counted from its delivery date, as soon as that date is set.",
    add: "Add component",
    delete: "Delete component",
    deleteMessage: "Delivered units keep this warranty until you apply the template to them again.",
    emptyTitle: "No components yet",
    emptyMessage: "Start from a usual list, then match its months to your contracts.",
    useStandard: "Use the standard list",
    apply: "Apply to delivered units",
    confirmApply: "Apply",
    applyMessage:
      "Their warranties are added, changed or removed to match this template. Any that staff added, edited or deleted on a unit stay as they are.",
    applied_one: "{{count}} unit updated",
    applied_other: "{{count}} units updated",
    alreadyApplied: "Every delivered unit is up to date",
  },
};
