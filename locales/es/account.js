export default {
  errors: {
    not_registered: "Tu cuenta no está registrada; comunícate con la oficina del proyecto.",
    disabled: "Cuenta desactivada.",
    invalid_grant: "Ese inicio de sesión venció. Inicia sesión de nuevo.",
    biometrics_cancelled: "Se canceló la verificación.",
    biometrics_failed: "No se pudo verificar tu rostro o tu huella.",
    biometrics_changed:
      "Los rostros o las huellas de este dispositivo cambiaron. Inicia sesión de nuevo.",
  },
  signIn: {
    action: "Iniciar sesión",
    headline: "Tu hogar, desde los cimientos",
    intro: "Sigue la obra, agenda visitas y pide arreglos en un solo lugar.",
    hint: "Sin contraseña: te enviamos un código por correo.",
  },
  signInPage: {
    email: {
      title: "Inicia sesión",
      body: "Escribe el correo que diste a la oficina del proyecto. Te enviaremos un código.",
      label: "Correo electrónico",
      submit: "Enviar código",
    },
    code: {
      title: "Revisa tu correo",
      body: "Enviamos un código de 6 dígitos a {{email}}. Dura 10 minutos.",
      label: "Código",
      submit: "Continuar",
      restart: "Enviar otro código o cambiar el correo",
    },
    done: {
      title: "Código aceptado",
      body: "Vuelve a Lintel para terminar de iniciar sesión.",
      submit: "Abrir la app",
    },
    invalid: {
      title: "Este enlace no funciona",
      body: "Abre Lintel y elige Iniciar sesión de nuevo.",
    },
    errors: {
      invalidEmail: "Escribe un correo como nombre@ejemplo.com.",
      wrongCode: "Ese código no es correcto. Revísalo e inténtalo de nuevo.",
      expiredCode: "Ese código ya no sirve. Pide uno nuevo.",
      rateLimited: "Se pidieron demasiados códigos. Inténtalo más tarde.",
      mailFailed: "No pudimos enviar el correo. Inténtalo en un momento.",
    },
  },
  signInMail: {
    subject: "{{code}} es tu código de acceso a Lintel",
    heading: "Tu código de acceso",
    body: "Dura 10 minutos y sirve una sola vez. Si no lo pediste, ignora este correo.",
  },
  profile: {
    title: "Perfil",
    representative: "Representante",
    language: "Idioma",
    languageHint: "También se usa en tus notificaciones y correos.",
    signOut: "Cerrar sesión",
    signOutTitle: "¿Cerrar sesión?",
    signOutMessage:
      "Se borrará lo que Lintel guardó para ti en este dispositivo, incluido lo que empezaste y no has enviado.",
    signOutUnsent_one:
      "{{count}} elemento no ha llegado a la oficina. Se perderá si cierras sesión ahora.",
    signOutUnsent_other:
      "{{count}} elementos no han llegado a la oficina. Se perderán si cierras sesión ahora.",
  },
  unlock: {
    setting: "Desbloquear con rostro o huella",
    settingHint: "Se pide al abrir Lintel y después de {{minutes}} minutos sin usarlo.",
    prompt: "Desbloquear Lintel",
    headline: "Lintel está bloqueado",
    intro: "Usa tu rostro o tu huella para continuar como {{name}}.",
    action: "Desbloquear",
    useEmail: "Iniciar sesión por correo",
  },
};
