export const leagues = {
  tabs: {
    leagues: "Leagues",
    tools: "Tools",
    settings: "Settings",
    standings: "Standings",
    matches: "Matches",
    championships: "Championships",
    members: "Members",
  },
  list: {
    title: "Your leagues",
    create: "Create",
    join: "Join by code",
    loading: "Fetching your leagues…",
    emptyTitle: "Create your first league",
    emptyMessage:
      "A league keeps your group's matches, ratings and championships. Start one, or join with a friend's code.",
    emptyLocalMessage:
      "A league keeps your group's matches, ratings and championships. This one stays on your phone.",
    unreachableTitle: "Your leagues have not arrived yet",
    unreachableMessage:
      "They will appear as soon as this phone reaches the server. You can still create one.",
    localNotice:
      "This league lives only on this phone. Sign in to back it up, invite friends and start more leagues.",
    signIn: "Sign in",
  },
  card: {
    memberCount_one: "{{count}} member",
    memberCount_other: "{{count}} members",
    neverPlayed: "no matches yet",
    playedToday: "played today",
    playedYesterday: "played yesterday",
    playedOn: "played {{day}}",
    leads: "{{name}} leads",
    leadsBy: "{{name}} leads by {{gap}}",
    level: "Level at the top",
    readOnly: "Read-only",
    yourRank: "You are {{position}} with {{rating}}",
  },
  move: {
    title: "Bring “{{name}}” with you?",
    message:
      "This league is only on this phone. Move it into your account, with its matches, photos and seasons, to back it up and invite friends.",
    confirm: "Move into my account",
  },
  form: {
    createTitle: "New league",
    editTitle: "Edit league",
    name: "League name",
    namePlaceholder: "Friday Crew",
    nameLength: "Use {{min}} to {{max}} characters.",
    description: "Description (optional)",
    descriptionPlaceholder: "Where and when you play, house rules…",
    descriptionLength: "Use at most {{max}} characters.",
    submit: "Create league",
    restore: "Restore from a backup file",
  },
  invite: {
    action: "Invite friends",
    title: "Invite your table",
    message: "Friends join with this code, the link or the QR code.",
    code: "Join code",
    codeLabel: "Join code: {{code}}",
    qrLabel: "QR code of the invitation link",
    copy: "Copy link",
    copied: "Link copied",
    shareCard: "Share card",
    shareLink: "Share link",
    shareMessage: "Join {{name}} on Palmarés with the code {{code}}: {{link}}",
    regenerate: "Get a new code",
    regenerateTitle: "Get a new code?",
    regenerateMessage:
      "The current code and link will stop working. People who have already joined stay in the league.",
    regenerateConfirm: "Replace code",
    pendingTitle: "The code is on its way",
    pendingMessage:
      "It appears here as soon as the league has synced. You can already add guests and log matches.",
  },
  join: {
    title: "Join a league",
    message: "Enter the 6-character code from someone in the league.",
    submit: "Join league",
    signInTitle: "You are invited",
    signInMessage: "Sign in first, so that the league knows who you are.",
    joined: "You have joined. The league appears once this phone syncs.",
  },
  missing: {
    title: "This league is not on this phone",
    message:
      "It may have been deleted, or you may no longer be in it. To join, ask a member for its code.",
  },
  unshared: {
    localTitle: "Sharing needs an account",
    readOnlyTitle: "This league is read-only",
  },
  manage: {
    title: "League options",
    leagueSection: "League",
    historySection: "History",
    audit: "Recent changes",
    auditDescription: "Edits and deletions of the last 30 days",
    import: "Import matches",
    importDescription: "From BG Stats or a spreadsheet",
    export: "Export",
    exportDescription: "A spreadsheet or a full backup",
  },
  leave: {
    action: "Leave league",
    title: "Leave {{name}}?",
    message: "Your results stay in its history, and are yours again if you rejoin.",
  },
  delete: {
    action: "Delete league",
    title: "Delete {{name}}?",
    message:
      "Its matches, photos and seasons are removed for everyone. This cannot be undone, so export it first to keep a copy.",
  },
  discard: {
    action: "Remove from this phone",
    title: "Remove {{name}} from this phone?",
    message: "What is saved only here will be lost. Export it first to keep a copy.",
  },
} as const;
