export default {
  errors: {
    email_taken: "Otro usuario ya tiene este correo.",
    last_administrator: "Es el último administrador activo. Agrega otro primero.",
  },
};
