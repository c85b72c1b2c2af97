export const appLock = {
  title: "App-Sperre",
  hint: "Gesicht, Finger oder Code",
  prompt: "Bestätigen Sie, dass Sie es sind",
  locked: "Lotwerk ist gesperrt",
  instruction: "Nutzen Sie Ihr Gesicht, Ihren Fingerabdruck oder den Code dieses Geräts.",
  unlock: "Entsperren",
  turnedOff: "Die App-Sperre ist aus, weil dieses Gerät keine Displaysperre mehr hat.",
  noPasscode: {
    title: "Displaysperre fehlt",
    message:
      "Die App-Sperre nutzt die Displaysperre dieses Geräts. Richten Sie sie in den Geräteeinstellungen ein.",
  },
};
