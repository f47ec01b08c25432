/** The demo users, by the key under which `demo.users` holds their API clients. */
export const DEMO_ACCOUNTS = {
  buyer: {
    fullName: "Camila Navarro",
    email: "camila@example.com",
    role: "client",
    note: "Buyer of T2-804, under construction",
  },
  owner: {
    fullName: "Daniel Ortiz",
    email: "daniel@example.com",
    role: "client",
    note: "Owner of T1-302, delivered",
  },
  manager: {
    fullName: "Paula Mejía",
    email: "paula@example.com",
    role: "manager",
    note: "Project manager of both projects",
  },
  representative: {
    fullName: "Carlos Suárez",
    email: "carlos@example.com",
    role: "representative",
    note: "Customer service representative",
  },
  admin: {
    fullName: "Andrea Rojas",
    email: "andrea@example.com",
    role: "administrator",
    note: "Administrator",
  },
  secondRepresentative: {
    fullName: "Irene Castaño",
    email: "irene@example.com",
    role: "representative",
  },
  lucia: { fullName: "Lucía Peña", email: "lucia@example.com", role: "client" },
  mateo: { fullName: "Mateo Gil", email: "mateo@example.com", role: "client" },
  sofia: { fullName: "Sofía Arango", email: "sofia@example.com", role: "client" },
  tomas: { fullName: "Tomás Vélez", email: "tomas@example.com", role: "client" },
  valeria: { fullName: "Valeria Duque", email: "valeria@example.com", role: "client" },
};
