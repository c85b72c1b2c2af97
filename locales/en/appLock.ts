export const appLock = {
  title: "App lock",
  hint: "Face, finger or passcode",
  prompt: "Confirm that it's you",
  locked: "Lotwerk is locked",
  instruction: "Use your face, your fingerprint or the passcode of this phone.",
  unlock: "Unlock",
  turnedOff: "The app lock is off, because this phone no longer has a passcode.",
  noPasscode: {
    title: "Set a passcode first",
    message: "The app lock uses the screen lock of this phone. Set one up in the phone's settings.",
  },
};
