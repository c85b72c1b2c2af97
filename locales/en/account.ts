export const account = {
  changeName: "Change name",
  confirmWithPassword: "Confirm with your password",
  deleteForGood: "Delete for good",
  whatGoes: "What is deleted",
  localChanges_one: "1 change has not reached the server and would be lost.",
  localChanges_other: "{{count}} changes have not reached the server and would be lost.",
  email: {
    title: "Change e-mail address",
    current: "Current address",
    new: "New e-mail address",
    hint: "You sign in with it from now on. Check the spelling.",
    changed: "E-mail address changed",
  },
  password: {
    title: "Change password",
    current: "Current password",
    otherDevices: "You stay signed in on this phone. All your other devices are signed out.",
    changed: "Password changed",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out now?",
    offline: "You can't sign in again until you have a connection.",
    confirm: "Sign out anyway",
  },
  exports: {
    account: {
      action: "Export my data",
      hint: "Your hours, reports, messages and uploads as a ZIP file",
      fileName: "Lotwerk-my-data",
    },
    company: {
      action: "Export company data",
      hint: "All records, photos and documents as a ZIP file. Best on Wi-Fi.",
      fileName: "Lotwerk-company",
    },
  },
  privacy: {
    title: "Data protection",
    summary: "What is stored, and exports",
    topicsTitle: "How Lotwerk treats your data",
    topics: {
      storage: {
        title: "Where it is stored",
        text: "On the Lotwerk server, with a copy on this phone for working offline. Signing out removes the copy.",
      },
      visibility: {
        title: "Who sees it",
        text: "Owners and the office see all work. Workers see their projects, and only their own hours and reports.",
      },
      location: {
        title: "No tracking",
        text: "Lotwerk never reads your location, and has no advertising or usage analytics.",
      },
      crashReports: {
        title: "Crash reports",
        text: "Google's Crashlytics learns where the app failed and on which type of phone. You can turn this off in Settings.",
      },
    },
  },
  lastOwner: {
    message: "You are the only owner. Hand the company over first, or delete it with your account.",
    transfer: "Hand over the company",
    transferHint: "Make a colleague an owner",
  },
  deleteAccount: {
    action: "Delete account",
    erased: "Your e-mail address, your password and all data on this phone.",
    keptTitle: "What the company keeps",
    kept: "Your name with your hours, reports, photos and messages.",
    question: "Delete your account?",
    consequence: "You lose your access to {{companyName}}. This can't be undone.",
    done: "Your account has been deleted",
  },
  deleteCompany: {
    action: "Delete company",
    hint: "With all data and accounts",
    erased:
      "{{projects}}, {{contacts}} and {{accounts}}, with all hours, photos, quotes and invoices.",
    projectCount_one: "1 project",
    projectCount_other: "{{count}} projects",
    contactCount_one: "1 contact",
    contactCount_other: "{{count}} contacts",
    accountCount_one: "1 account",
    accountCount_other: "{{count}} accounts",
    retentionTitle: "Export first",
    retention: "The law requires you to keep invoices and working-time records for years.",
    question: "Delete the company?",
    consequence: "All data of {{companyName}} is deleted for everyone. This can't be undone.",
    done: "The company has been deleted",
  },
};
