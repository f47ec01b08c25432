export default {
  errors: {
    email_taken: "Another user already has this e-mail address.",
    last_administrator: "This is the last active administrator. Add another one first.",
  },
};
