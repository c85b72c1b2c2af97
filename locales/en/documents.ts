export const documents = {
  document: "Document",
  upload: "Upload file",
  search: "Search documents",
  actionsFor: "Actions for {{name}}",
  officeOnly: "Office only",
  hideFromWorkers: "Hide from workers",
  showToWorkers: "Show to workers",
  openExternally: "Open in another app",
  pageCount_one: "1 page",
  pageCount_other: "{{count}} pages",
  notAdded_one: "One file was not added",
  notAdded_other: "{{count}} files were not added",
  uploadsFailed_one: "Upload failed. {{reason}}",
  uploadsFailed_other: "{{count}} uploads failed. {{reason}}",
  uploadStatus: {
    pending: "Pending",
    uploading: "{{percentage}}%",
    uploaded: "Uploaded",
    failed: "Failed",
  },
  audience: {
    title: "Who may see the file?",
    everyone: "Everyone in the project",
    everyoneHint: "Plans, data sheets and instructions",
    officeHint: "Prices and contracts, hidden from workers",
  },
  empty: {
    title: "No documents yet",
    message: "Keep plans and data sheets here. The PDFs that Lotwerk creates appear here too.",
  },
  awaitingUpload: {
    title: "Not uploaded yet",
    message:
      "The file is still on the phone it was added on. It appears once that phone has signal.",
  },
  problems: {
    password: {
      title: "This PDF needs a password",
      message:
        "Lotwerk can't show protected PDFs. Open it in another app and enter the password there.",
    },
    corrupt: {
      title: "This file is damaged",
      message: "It can't be shown. Ask the sender for a new copy, or try another app.",
    },
    viewerFailed: {
      title: "Couldn't show this file",
      message: "It may be too large for this phone's memory. The file itself is unchanged.",
    },
    unsupported: {
      title: "No preview for this file",
      message: "Lotwerk shows PDFs and images. Other files open in a suitable app on your phone.",
    },
  },
  deletion: { title: "Delete document?", message: "“{{name}}” is deleted for everyone." },
};
