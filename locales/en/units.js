export default {
  unitStatuses: {
    unsold: "Unsold",
    sold: "Sold",
    delivered: "Delivered",
  },
  units: {
    search: "Unit or owner",
    delivery: "Delivery",
    emptyMessage: "You will see the units of the projects, clients and cases that you look after.",
    edit: "Edit unit",
    changeOwner: "Change owner",
    addOwner: "Add owner",
    newClient: "New client",
    addClient: "Add client",
    openOwner: "Open {{name}}",
    ownersHint: "For a resale, untick the seller, then tick or add the buyer.",
    ownersSaved: "Owners saved",
    resaleWarning_one:
      "{{names}} will lose this unit and its cases, and their future appointments for it will be cancelled. Staff keep the whole history.",
    resaleWarning_other:
      "{{names}} will lose this unit and its cases, and their future appointments for it will be cancelled. Staff keep the whole history.",
    coOwnerWarning:
      "A co-owner also sees the cases, appointments and handover of {{names}} for this unit.",
    noOpenCases: "No open cases.",
    finishedCases: "Finished cases",
    upcomingAppointments: "Upcoming appointments",
    pastAppointments: "Past appointments",
    noAppointments: "Nothing is booked.",
    book: "Book an appointment",
    noWarranties: "No warranties yet. They start on the delivery date.",
    allWarranties: "See all {{total}} warranties",
    openWarranties: "Open warranties",
  },
};
