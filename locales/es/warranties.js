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
    componentExample: "Por ejemplo, ventanas o cubierta",
    months: "Meses de cobertura",
    startDate: "Fecha de inicio",
    monthCount_one: "{{count}} mes",
    monthCount_other: "{{count}} meses",
    daysLeft_one: "Queda {{days}} día",
    daysLeft_other: "Quedan {{days}} días",
    coverLeft: "Cobertura restante",
    statuses: {
      upcoming: "Empieza el {{date}}",
      active: "Vigente",
      endingSoon: "Vigente · vence pronto",
      expired: "Vencida",
    },
    reportIssue: "Reportar falla",
    add: "Agregar garantía",
    delete: "Eliminar garantía",
    deleteMessage:
      "Los propietarios dejarán de verla. Los casos que la mencionan conservan sus datos.",
    detachHint: "Si cambias esta garantía, dejará de seguir la plantilla y la fecha de entrega.",
    emptyTitle: "Aún no hay garantías",
    emptyClientMessage:
      "Empiezan el día de la entrega de tu vivienda. Si ya tienes las llaves, comunícate con la oficina del proyecto.",
    emptyDeliveredMessage:
      "Agrega una aquí o aplica la plantilla del proyecto a sus unidades entregadas.",
    emptyUndeliveredMessage:
      "Se crean con la plantilla del proyecto cuando esta unidad tenga fecha de entrega.",
    deliveredOn: "Entrega: {{date}}",
    notDelivered: "Aún sin entregar",
    caseField: "Componente de la garantía",
    notSure: "No lo sé",
    outsideMessage:
      "Esta cobertura venció el {{date}}. Aún puedes enviarlo y la oficina lo atenderá como una petición.",
    sendAsRequest: "Enviar como petición",
    coverEnd: {
      covered: "La cobertura vence el {{date}}",
      outside: "La cobertura venció el {{date}}",
    },
    caseComponent: "Garantía: {{component}}",
  },
  warrantyTemplate: {
    title: "Plantilla de garantías",
    hint: "Cada unidad recibe estas garantías, contadas desde su fecha de entrega, apenas se registra esa fecha.",
    add: "Agregar componente",
    delete: "Eliminar componente",
    deleteMessage:
      "Las unidades entregadas conservan esta garantía hasta que vuelvas a aplicarles la plantilla.",
    emptyTitle: "Aún no hay componentes",
    emptyMessage: "Empieza con una lista habitual y ajusta los meses a tus contratos.",
    useStandard: "Usar la lista estándar",
    apply: "Aplicar a unidades entregadas",
    confirmApply: "Aplicar",
    applyMessage:
      "Sus garantías se agregan, cambian o eliminan para coincidir con esta plantilla. Las que el equipo agregó, editó o eliminó en una unidad quedan como están.",
    applied_one: "{{count}} unidad actualizada",
    applied_other: "{{count}} unidades actualizadas",
    alreadyApplied: "Todas las unidades entregadas están al día",
  },
};
