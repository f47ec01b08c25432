export default {
  adminRoles: {
    title: "Roles",
    menuHint: "Qué puede hacer cada tipo de usuario",
    new: "Nuevo rol",
    builtIn: "Predefinido",
    seeUsers: "Ver sus usuarios",
    userCount_one: "{{count}} usuario",
    userCount_other: "{{count}} usuarios",
    permissionCount_one: "{{count}} permiso",
    permissionCount_other: "{{count}} permisos",
    saved: "Rol guardado",
    delete: "Eliminar rol",
    deleteMessage: "No se puede deshacer. Un rol solo se puede eliminar cuando nadie lo tiene.",
    deleted: "Rol eliminado",
    notEditable: "Este rol tiene permisos que tú no tienes, así que no puedes cambiarlo.",
    becomesStaff: "Todos los que tienen este rol pasarán a ser parte del equipo.",
    becomesClient:
      "Todos los que tienen este rol dejarán de ser parte del equipo y perderán los proyectos, clientes y casos que atienden.",
  },
  permissionGroups: {
    client: {
      title: "Uso diario",
      hint: "Lo que hacen propietarios y compradores. El equipo también suele necesitarlo.",
    },
    staff: {
      title: "Trabajo del equipo",
      hint: "Solo en los proyectos, clientes y casos que cada persona atiende.",
    },
    admin: {
      title: "Administración",
      hint: "Solo puedes dar los permisos que tú tienes.",
    },
  },
  permissions: {
    project: {
      view: "Ver el avance de la obra",
    },
    appointment: {
      book: "Agendar citas",
      manage: "Llevar la agenda y agendar por los clientes",
    },
    case: {
      create: "Abrir y seguir casos",
      manage: "Atender y asignar casos",
    },
    warranty: {
      view: "Ver garantías",
      manage: "Editar garantías",
    },
    news: {
      view: "Leer noticias",
      manage: "Publicar noticias",
    },
    manual: {
      view: "Leer manuales",
      manage: "Subir manuales",
    },
    chat: {
      use: "Usar el chat",
    },
    notification: {
      view: "Ver notificaciones",
    },
    slot: {
      manage: "Definir la disponibilidad",
    },
    handover: {
      manage: "Entregar unidades",
    },
    phase: {
      manage: "Actualizar el avance de la obra",
    },
    admin: {
      users: "Agregar, invitar y desactivar usuarios",
      roles: "Definir roles",
      organization: "Definir departamentos y cargos",
      assignments: "Asignar representantes y transferir trabajo",
      projects: "Editar proyectos, unidades y propietarios",
      imports: "Importar hojas de cálculo",
      notifications: "Configurar las notificaciones",
      activity: "Leer el registro de actividad",
    },
    report: {
      view: "Ver informes",
    },
    reach: {
      all: "Trabajar con todos los proyectos y clientes",
    },
  },
};
