export default {
  errors: {
    warranty_component_taken: "La plantilla ya tiene este componente.",
  },
  validation: {
    warrantyOfUnit: "Elige una garantía de esta unidad.",
  },
  warrantyStandings: {
    covered: "En garantía",
    outside: "Fuera de garantía",
  },
  warranties: {
    title: "Garantías",
    component: "Componente",
    standardComponents: {
      finishes: "Acabados",
      plumbing: "Instalaciones hidráulicas",
      electrical: "Instalaciones eléctricas",
      waterproofing: "Impermeabilización",
      structure: "Estructura",
    },
  },
};
