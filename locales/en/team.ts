export const team = {
  title: "Staff and roles",
  member: "Team member",
  memberCount_one: "Only you so far",
  memberCount_other: "{{count}} people",
  you: "{{name}} (you)",
  role: "Role",
  offline: "Invites and roles need a connection.",
  ownerOnly: "Only an owner can change roles and access.",
  lastOwner: "You are the only owner. To change your role, make someone else an owner first.",
  deletedAccount: "This person has deleted their account. Their work stays with the company.",
  sections: { active: "Team", former: "Former staff", invites: "Open invites" },
  statuses: { deactivated: "Deactivated", deleted: "Account deleted" },
  roleDescriptions: {
    owner: "Can do everything, including company settings and roles.",
    office: "Manages all projects, contacts, planning, quotes and invoices.",
    worker: "Works on assigned projects and sees no prices.",
  },
  code: {
    validUntil: "Valid until {{date}}, {{time}}",
    shownOnce: "The code works once and is shown only now.",
    share: "Share code",
  },
  invite: {
    action: "Invite",
    title: "Invite a colleague",
    workerTitle: "Invite a worker",
    explanation: "Colleagues join on their own phone with an invite code from you.",
    label: "For whom? (optional)",
    labelHint: "Helps you tell open invites apart",
    create: "Create code",
    validUntil: "until {{date}}",
    instruction: "Your colleague opens Lotwerk and taps “Join with an invite code”.",
    sharedText:
      "Join {{companyName}} on Lotwerk. Open the app, tap “Join with an invite code” and enter this code:",
  },
  revoke: {
    action: "Revoke invite",
    title: "Revoke this invite?",
    message: "Nobody can join with its code any more.",
    confirm: "Revoke",
  },
  changeRole: { action: "Change role", title: "Change role to {{role}}?" },
  reset: {
    title: "Password reset code",
    hint: "For a forgotten password",
    instruction:
      "{{name}} taps “Forgot password?”, then “I already have a code”, and enters {{email}}.",
    sharedText:
      "To choose a new Lotwerk password, tap “Forgot password?”, then “I already have a code”, and enter this code:",
  },
  deactivate: {
    action: "Deactivate",
    hint: "Ends access and keeps their work",
    title: "Deactivate this account?",
    message:
      "{{name}} is signed out on every device and can't sign in again. Hours, reports and photos stay. You can reactivate the account at any time.",
  },
  reactivate: { action: "Reactivate", hint: "Restores access as {{role}}" },
};
