export const payments = {
  title: "Payments",
  record: "Record payment",
  edit: "Edit payment",
  amount: "Amount",
  amountHint: "{{amount}} is open. Enter less for a partial payment.",
  date: "Received on",
  stillOpen: "{{amount}} open",
  overpaid: "{{amount}} overpaid",
  tooHigh: "This is more than the open amount of {{amount}}.",
  awaitingCorrection: "These payments move to the corrected invoice when you finalise it.",
  deletion: {
    title: "Delete payment?",
    message: "The payment of {{amount}} is removed from {{number}}.",
  },
};
