export const validation = {
  checkFields: "Check the marked fields.",
  choose: "Please choose one.",
  email: "This is not an e-mail address.",
  passwordTooShort: "Use at least {{limit}} characters.",
  required: "Please fill this in.",
  tooLong: "Use at most {{limit}} characters.",
  number: {
    invalid: "Enter a number, such as 4.25.",
    ambiguous: "This could be thousands or decimals. Write 1234 or 1.23.",
    tooPrecise: "This has too many decimal places.",
    tooLarge: "This number is too large.",
    negative: "This can't be negative.",
    notPositive: "This must be greater than 0.",
  },
};
