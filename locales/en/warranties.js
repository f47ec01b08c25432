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
  },
};
