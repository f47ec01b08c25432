export default {
  caseQueue: {
    title: "Case queue",
    search: "Number, unit, client or words",
    assignee: "Assignee",
    me: "Me",
    allActive: "All unresolved",
    needsReassigning: "Needs reassigning",
    views: {
      overdue: "Overdue",
      dueToday: "Due today",
      unassigned: "Unassigned",
    },
    moves: {
      in_review: "Start review",
      in_progress: "Start work",
      resolved: "Mark resolved",
      closed: "Close case",
      rejected: "Reject",
    },
    rejectionReason: "Reason for the client",
    closeWarning: "The client can still reopen this case until {{date}}. Closing it ends that.",
    chooseCase: "Choose a case to see it here",
    emptyTitle: "The queue is clear",
    emptyMessage: "New cases appear here as clients send them.",
  },
};
