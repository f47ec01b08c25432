export default {
  errors: {
    not_registered: "Your account is not registered; contact the project office.",
    disabled: "Account disabled.",
    invalid_grant: "That sign-in has expired. Sign in again.",
    biometrics_cancelled: "The check was cancelled.",
    biometrics_failed: "Your face or fingerprint could not be checked.",
    biometrics_changed: "The faces or fingerprints on this device changed. Sign in again.",
  },
  signIn: {
    action: "Sign in",
    headline: "Your home, from the ground up",
    intro: "Follow the build, book visits and get things fixed, all in one place.",
    hint: "No password: we e-mail you a code.",
  },
  signInPage: {
    email: {
      title: "Sign in",
      body: "Enter the e-mail address you gave the project office. We will send you a code.",
      label: "E-mail address",
      submit: "Send code",
    },
    code: {
      title: "Check your e-mail",
      body: "We sent a 6-digit code to {{email}}. It lasts 10 minutes.",
      label: "Code",
      submit: "Continue",
      restart: "Send a new code or change the address",
    },
    done: {
      title: "Code accepted",
      body: "Go back to Lintel to finish signing in.",
      submit: "Open the app",
    },
    invalid: {
      title: "This link does not work",
      body: "Open Lintel and choose Sign in again.",
    },
    errors: {
      invalidEmail: "Enter an e-mail address such as name@example.com.",
      wrongCode: "That code is not right. Check it and try again.",
      expiredCode: "That code no longer works. Ask for a new one.",
      rateLimited: "Too many codes were requested. Try again later.",
      mailFailed: "We could not send the e-mail. Try again in a moment.",
    },
  },
  signInMail: {
    subject: "{{code}} is your Lintel sign-in code",
    heading: "Your sign-in code",
    body: "It lasts 10 minutes and works once. If you did not ask for it, ignore this e-mail.",
  },
  profile: {
    title: "Profile",
    representative: "Representative",
    language: "Language",
    languageHint: "Also used for your notifications and e-mails.",
    signOut: "Sign out",
    signOutTitle: "Sign out?",
    signOutMessage:
      "What Lintel saved for you on this device will be removed, including anything you started and have not sent.",
    signOutUnsent_one:
      "{{count}} item has not reached the office. It will be lost if you sign out now.",
    signOutUnsent_other:
      "{{count}} items have not reached the office. They will be lost if you sign out now.",
  },
  unlock: {
    setting: "Unlock with face or fingerprint",
    settingHint: "Asked when Lintel starts, and after {{minutes}} minutes away.",
    prompt: "Unlock Lintel",
    headline: "Lintel is locked",
    intro: "Use your face or fingerprint to continue as {{name}}.",
    action: "Unlock",
    useEmail: "Sign in by e-mail instead",
  },
};
