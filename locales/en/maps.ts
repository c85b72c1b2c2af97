export const maps = {
  notFound: "Check the postcode and town of “{{address}}”. Your maps app may still find it.",
  unreachable:
    "The address can't be checked right now. Your maps app can search for “{{address}}”.",
  searchAnyway: "Search in maps anyway",
  coordinates: {
    title: "Exact site position",
    explanation:
      "For a new build or a rear entrance: press and hold the spot in your maps app, copy its coordinates and paste them here. Navigate then leads exactly there.",
    label: "Coordinates or link",
    example: "For example 50.1109, 8.6821",
    recognized: "Position: {{coordinates}}",
    invalid: "No coordinates found. Paste two numbers, such as 50.1109, 8.6821.",
    remove: "Remove position",
  },
};
