/** A mailer that keeps each mail in `inbox`, oldest first. */
export const createFakeMailer = () => {
  const inbox = [];
  return {
    inbox,
    async sendMail(mail) {
      inbox.push({ ...mail, sentAt: new Date() });
    },
  };
};
