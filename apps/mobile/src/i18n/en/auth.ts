export const auth = {
  welcome: {
    tagline: "Every game night,\non the record.",
    signIn: "Sign in with email",
    continueLocally: "Continue without account",
    tools: "Timer, dice and turn order",
  },
  email: {
    title: "Sign in",
    message:
      "We will email you a 6-digit code. There is no password, and a new address gets an account.",
    expired:
      "Your session has ended. Sign in again to keep syncing. Your matches are safe on this phone.",
    label: "Email",
    placeholder: "you@example.com",
    submit: "Send code",
  },
  code: {
    title: "Check your email",
    message: "We sent a code to {{email}}. It works for 10 minutes.",
    label: "6-digit code",
    submit: "Sign in",
    resend: "Send a new code",
    resent: "A new code is on its way.",
    changeEmail: "Change email",
  },
  name: {
    title: "What do they call you at the table?",
    message: "Your leagues will see this name. You can change it in Settings.",
  },
} as const;
