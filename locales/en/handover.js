export default {
  errors: {
    handover_incomplete: "The handover is incomplete.",
    already_handed_over:
      "This unit has already been handed over. A signed handover cannot be changed.",
  },
  validation: {
    handoverRoom: "{{name}}: mark every item as OK or as a defect.",
    handoverDefectNote: "{{name}}: describe every defect.",
    handoverMeters: "Meter readings: enter a number for every meter.",
    handoverKeys: "Keys: an accepted home needs at least one key handed over.",
    handoverOutcome: "Outcome: choose one that matches the defects found.",
    handoverReason: "Outcome: say why the buyer refuses the home.",
    handoverClientSignature: "Buyer's signature: the buyer has not signed yet.",
    handoverStaffSignature: "Builder's signature: you have not signed yet.",
    handoverSignedAt:
      "The signatures are dated over a year ago. Check this device's date and sign again.",
    meterReading: "Enter the number on the meter, such as 1204.5.",
    checklistRooms: "Add at least one room.",
    checklistItems: "Every room needs at least one item.",
  },
  notices: {
    handoverOutcomes: {
      accepted: "{{unitCode}} has been handed over",
      accepted_with_defects: "{{unitCode}} has been handed over with defects",
      refused: "The handover of {{unitCode}} was refused",
    },
    handoverDefects_zero: "The signed certificate is ready.",
    handoverDefects_one:
      "The signed certificate is ready. {{count}} defect is now a technical issue.",
    handoverDefects_other:
      "The signed certificate is ready. {{count}} defects are now technical issues.",
  },
  handoverOutcomes: {
    accepted: "Accepted",
    accepted_with_defects: "Accepted with defects",
    refused: "Refused",
  },
  handover: {
    title: "Handover",
    unitTitle: "Handover · {{unitCode}}",
    buyer: "Buyer",
    builder: "For the builder",
    signed: "Signed",
    signatures: "Signatures",
    defects: "Defects",
    ok: "OK",
    defect: "Defect",
    roomSkipped: "Not in this unit",
    steps: {
      meters: "Meter readings",
      keys: "Keys",
      outcome: "Outcome",
      clientSignature: "Buyer's signature",
      staffSignature: "Builder's signature",
    },
    declarations: {
      accepted:
        "The buyer and the builder inspected the home together. The buyer accepts it, with the meter readings and keys recorded, and its warranties start on the day of signing.",
      accepted_with_defects:
        "The buyer and the builder inspected the home together. The buyer accepts it with the defects listed, each of which is opened as a technical issue. Its warranties start on the day of signing.",
      refused:
        "The buyer and the builder inspected the home together. The buyer does not accept it, for the reason given. It is not delivered, and its warranties do not start.",
    },
  },
  certificate: {
    title: "Handover certificate",
    fileName: "Handover certificate {{unitCode}}.pdf",
    deliveryDate: "Delivery date",
    inspection: "Room by room",
    caseDue: "Case {{number}} · due {{date}}",
  },
  pdf: {
    page: "Page {{page}} of {{pageCount}}",
  },
  standardChecklist: {
    rooms: {
      entrance: "Entrance",
      livingRoom: "Living room",
      kitchen: "Kitchen",
      laundry: "Laundry",
      mainBedroom: "Main bedroom",
      otherBedrooms: "Other bedrooms",
      bathrooms: "Bathrooms",
    },
    items: {
      walls: "Walls and ceiling",
      floor: "Floor and skirting",
      window: "Window",
      sockets: "Sockets and lights",
      frontDoor: "Front door and lock",
      intercom: "Bell and intercom",
      breakers: "Breaker panel",
      worktop: "Worktop and cabinets",
      sink: "Sink, tap and drain",
      tiles: "Wall tiles",
      gasPoint: "Gas point",
      washerPoint: "Laundry tub and washer point",
      waterHeater: "Water heater",
      floorDrain: "Floor drain",
      wardrobe: "Door and wardrobe",
      toilet: "Toilet",
      basin: "Basin and tap",
      shower: "Shower and screen",
    },
    meters: {
      water: "Water (m³)",
      electricity: "Electricity (kWh)",
      gas: "Gas (m³)",
    },
    keys: {
      frontDoor: "Front door",
      interior: "Interior doors",
      mailbox: "Mailbox",
      accessCard: "Access cards",
    },
  },
};
