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
};
