export const costs = {
  soFar: "Costs so far",
  quoted: "Quoted, net",
  noQuote: "No quote yet",
  leftOfQuote: "Quote remaining",
  overQuote: "Over the quote",
  exceeded: "{{amount}} over the quote.",
  setHourlyRate: "Set rate",
  noHourlyRate: "Hours count once the company has an hourly rate in Settings.",
  unpriced_one: "{{count}} item has no price yet.",
  unpriced_other: "{{count}} items have no price yet.",
  categories: { labour: "Labour", material: "Material", machine: "Machines" },
};
