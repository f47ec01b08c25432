const createDefect = (weight, category, location, title, description, reply) => ({
  weight,
  reply,
  fields: { type: "technical", category, location, title, description },
});

const createEnquiry = (weight, type, title, description, reply) => ({
  weight,
  reply,
  fields: { type, title, description },
});

/** `weight` is a template's relative frequency. */
export const DEFECT_TEMPLATES = [
  createDefect(
    8,
    "plumbing",
    "kitchen",
    "Sink trap is leaking",
    "Water collects in the cabinet.",
    "Trap and seal replaced.",
  ),
  createDefect(
    2,
    "plumbing",
    "bathroom",
    "Toilet keeps running",
    "The cistern never stops filling.",
    "Fill valve replaced.",
  ),
  createDefect(
    5,
    "windows",
    "bedroom",
    "Rain comes in at the window",
    "The sill is wet after a storm.",
    "Frame resealed.",
  ),
  createDefect(
    4,
    "paint",
    "living_room",
    "Hairline crack above the door",
    "It is about 30 cm long.",
    "Filled and repainted.",
  ),
  createDefect(
    2,
    "paint",
    "balcony",
    "Railing paint is peeling",
    "Rust shows at the welds.",
    "Sanded, primed and repainted.",
  ),
  createDefect(
    3,
    "electrical",
    "kitchen",
    "Counter socket has no power",
    "The breaker is on.",
    "A loose terminal was tightened.",
  ),
  createDefect(
    2,
    "flooring",
    "living_room",
    "Floorboards are lifting",
    "Two boards move underfoot.",
    "Boards relaid.",
  ),
  createDefect(
    2,
    "damp",
    "laundry",
    "Damp patch on the ceiling",
    "It grows every week.",
    "The drain above was resealed.",
  ),
];

export const ENQUIRY_TEMPLATES = [
  createEnquiry(
    4,
    "request",
    "Statement of payments",
    "Our bank has asked for it.",
    "Sent by e-mail.",
  ),
  createEnquiry(
    3,
    "request",
    "Copy of the electrical plan",
    "We are planning the lighting.",
    "Sent by e-mail.",
  ),
  createEnquiry(
    2,
    "complaint",
    "Nobody returned my call",
    "I left two messages last week.",
    "We are sorry. We spoke today.",
  ),
  createEnquiry(
    1,
    "recommendation",
    "Saturday office hours",
    "Weekdays are hard for us.",
    "We will try it next month.",
  ),
];

export const FIRST_NAMES = [
  "Juliana",
  "Santiago",
  "Mariana",
  "Felipe",
  "Natalia",
  "Esteban",
  "Manuela",
  "Nicolás",
  "Catalina",
  "Julián",
  "Ximena",
];
export const LAST_NAMES = [
  "Restrepo",
  "Cardona",
  "Londoño",
  "Salazar",
  "Quintero",
  "Ospina",
  "Herrera",
  "Montoya",
  "Pardo",
  "Beltrán",
  "Zuluaga",
  "Cárdenas",
  "Uribe",
];
