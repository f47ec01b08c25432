import { getTranslator } from "../i18n.js";
import { queueMail } from "../mail/queue.js";

export const queueInvitation = (context, actor, user) => {
  const t = getTranslator(user.language ?? actor.language);
  const units = user.units.map((unit) => `${unit.code} (${unit.projectName})`).join(", ");
  const audience = units ? "owner" : "member";
  queueMail(context, {
    to: user.email,
    recipientId: user.id,
    subject: t(`accountMail.invitation.${audience}Subject`, {
      project: user.units[0]?.projectName,
    }),
    heading: t("accountMail.greeting", { name: user.fullName }),
    paragraphs: [
      t(`accountMail.invitation.${audience}Body`, { sender: actor.fullName, units }),
      t("accountMail.invitation.instructions", { email: user.email }),
    ],
    action: {
      label: t("accountMail.invitation.action"),
      url: `${context.settings.publicUrl}/app/`,
    },
  });
};

/** The new address is left out, because a mistyped old one can belong to a stranger. */
export const queueEmailChangeNotice = (context, actor, previousUser) => {
  const t = getTranslator(previousUser.language ?? actor.language);
  queueMail(context, {
    to: previousUser.email,
    subject: t("accountMail.emailChanged.subject"),
    heading: t("accountMail.greeting", { name: previousUser.fullName }),
    paragraphs: [
      t("accountMail.emailChanged.body", { sender: actor.fullName, email: previousUser.email }),
      t("accountMail.emailChanged.warning"),
    ],
  });
};
