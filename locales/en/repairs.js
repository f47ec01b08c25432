export default {
  errors: {
    visit_case_inactive: "This case is no longer open, so it needs no visit.",
    visit_other_unit: "That visit is for another unit.",
  },
  notices: {
    visitRequested: "{{number}} needs a visit: pick a time",
  },
  visitEvents: {
    visit_requested: "Visit requested",
    visit_withdrawn: "Visit no longer needed",
    visit_booked: "Visit booked for {{start}}",
    visit_moved: "Visit moved to {{start}}",
    visit_cancelled: "Visit on {{start}} cancelled",
    visit_done: "Visit on {{start}} done",
    visit_no_show: "Nobody was home on {{start}}",
  },
  repairs: {
    visit: "Repair visit",
    coveredCases: "Cases in this visit",
    promptTitle: "When can we come?",
    promptMessage: "Choose a time for the repair.",
    pickTime: "Pick a time",
    request: "Ask for a visit",
    sendRequest: "Send request",
    requestMessage: "Message to the owner (optional)",
    requestHint: "The owner picks one of the project's open inspection slots.",
    awaitingOwner: "The owner has not picked a time yet.",
    bookForOwner: "Book for the owner",
    withdraw: "Withdraw",
    otherCases: "Also look at",
    addToVisit: "Add to this visit",
    added: "Case added to the visit",
    atLimit:
      "A client can hold {{max}} upcoming bookings in a project. Add this case to a visit that is already booked.",
    alreadyBooked: "Already booked",
    newTime: "Or pick a new time",
  },
};
