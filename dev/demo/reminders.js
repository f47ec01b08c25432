/** Sends the reminders that the other seeders' records have made due. */
export const seedReminders = ({ context }) => context.scheduler.runJob("sendReminders");
