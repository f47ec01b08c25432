export default {
  errors: {
    slot_taken: "Acaban de tomar ese horario; elige otro.",
    booking_limit:
      "Cada cliente puede tener {{max}} citas próximas por proyecto. Cancela o reprograma una primero.",
    slot_already_held: "Ya hay una cita a este nombre en ese horario.",
    slot_has_bookings: "Este horario tiene citas. Cancélalas o muévelas primero.",
    slot_overlap: "Ya hay otro horario a esa hora.",
    appointment_closed: "Esta cita ya se canceló o ya pasó.",
    appointment_not_started: "Esta cita aún no ha empezado.",
    change_too_late:
      "Los cambios se cierran 2 horas antes del inicio. Comunícate con la oficina del proyecto.",
    calendar_denied:
      "No se agregó el evento porque Lintel no tiene permiso para usar tu calendario. Tu cita sigue en pie.",
    calendar_missing:
      "No se agregó el evento porque este teléfono no tiene un calendario editable. Tu cita sigue en pie.",
  },
  validation: {
    endAfterStart: "El final debe ser posterior al inicio.",
    slotTooLong: "Una cita tan larga no cabe entre el inicio y el final.",
    tooManyDays: "Elige un periodo de máximo {{max}} días.",
    tooManySlots: "Se crearían {{total}} horarios. El máximo por vez es {{max}}.",
    noWeekday: "Elige un día de la semana que caiga en estas fechas.",
    slotInPast: "Elige hoy o una fecha posterior.",
    belowBooked: "El cupo no puede ser menor que lo ya reservado: {{min}}.",
    projectClient: "Elige un cliente activo de este proyecto.",
    clientUnit: "Elige una unidad del cliente en este proyecto.",
    sameSlotKind: "Elige un horario del mismo proyecto y tipo.",
  },
  appointmentNotices: {
    booked: "{{type}} agendada para el {{start}}",
    moved: "{{type}} reprogramada para el {{start}}",
    cancelled: "{{type}} del {{start}} cancelada",
  },
  appointmentTypes: {
    visit: "Visita",
    delivery: "Entrega",
    inspection: "Inspección",
  },
  appointmentTitles: {
    visit: "Visita al proyecto",
    delivery: "Entrega de vivienda",
    inspection: "Inspección",
  },
  appointmentStatuses: {
    booked: "Agendada",
    cancelled: "Cancelada",
    done: "Realizada",
    no_show: "No asistió",
  },
  shortWeekdays: {
    1: "lun",
    2: "mar",
    3: "mié",
    4: "jue",
    5: "vie",
    6: "sáb",
    7: "dom",
  },
  shortMonths: {
    1: "ene",
    2: "feb",
    3: "mar",
    4: "abr",
    5: "may",
    6: "jun",
    7: "jul",
    8: "ago",
    9: "sep",
    10: "oct",
    11: "nov",
    12: "dic",
  },
  appointments: {
    start: "{{weekday}} {{day}} {{month}}, {{time}}",
  },
};
