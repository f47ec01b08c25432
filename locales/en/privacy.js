export default {
  privacy: {
    title: "Your data",
    menuHint: "Download a copy or ask for deletion",
    exportTitle: "Get a copy",
    exportMessage:
      "One ZIP file with your profile, cases, appointments, handovers, chats and notifications, and their photos and documents.",
    export: "Download my data",
    fileName: "lintel-my-data.zip",
    deletionTitle: "Delete your account",
    deletedLabel: "What is deleted",
    deletedText:
      "Name, e-mail address, sign-ins, notifications, and chats with their files. Upcoming appointments are cancelled.",
    keptLabel: "What is kept, and why",
    keptText:
      "Cases with their photos, and past appointments, stay with the home under an anonymous name, because its warranties depend on that history. A signed handover keeps its name and signature, because it is the proof of delivery.",
    request: "Ask for deletion",
    requestTitle: "Ask to delete your account?",
    requestMessage:
      "Once an administrator completes it, you cannot sign in or download your data. You can withdraw the request until then.",
    sendRequest: "Send request",
    pendingTitle: "Deletion requested on {{date}}",
    pendingMessage: "An administrator will complete it. Until then your account works as usual.",
    withdraw: "Withdraw request",
    anonymousName: "Anonymous client",
  },
  deletionRequests: {
    title: "Deletion requests",
    menuHint: "Clients who asked to delete their account",
    requestedOn: "Requested",
    viewClient: "View client",
    anonymize: "Anonymise",
    confirmTitle: "Anonymise {{name}}?",
    confirmMessage:
      "They lose access, and you can no longer contact them about open cases. This cannot be undone.",
    emptyTitle: "No pending requests",
    emptyMessage: "Clients ask from their profile. Administrators get an e-mail when one does.",
    mailSubject: "A client asked to delete their account",
    mailBody: "Review the request and complete it under Admin, Deletion requests.",
  },
  errors: {
    deletion_not_requested: "This person has no pending deletion request.",
    deletion_of_staff: "This person now has a staff role. Only clients can be anonymised.",
    user_anonymized: "This account was anonymised and cannot be changed.",
  },
};
