export const settings = {
  localTitle: "No account",
  localMessage: "Your league is only on this phone. Sign in to back it up and share it.",
  expiredTitle: "Session ended",
  account: "Account",
  displayName: "Change name",
  photo: {
    action: "Profile photo",
    camera: "Take a photo",
    library: "Choose from library",
    remove: "Remove photo",
    denied:
      "Palmarés needs permission to use your camera or photos. Allow it in your phone's settings.",
  },
  language: {
    title: "Language",
    system: "System",
    en: "English",
    es: "Español",
  },
  notifications: {
    title: "Notifications",
    label: "League news",
    description: "Matches you played in and finished seasons, when the app syncs",
    denied: "Notifications are turned off for Palmarés in your phone's settings.",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "Your leagues will be here when you sign in again.",
    pending_one:
      "{{count}} change has not synced yet. It stays on this phone until you sign in to this account again.",
    pending_other:
      "{{count}} changes have not synced yet. They stay on this phone until you sign in to this account again.",
  },
  deleteAccount: {
    action: "Delete account",
    title: "Delete your account?",
    message:
      "Your name, email and photo are erased, and your results stay as “Former member”. Each league you own passes to its longest-standing member, or is deleted if it has none. This cannot be undone.",
    confirm: "Delete my account",
  },
  about: "About",
  version: "Version {{version}}",
  licences: "Open-source licences",
} as const;
