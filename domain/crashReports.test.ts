import { redactError } from "./crashReports";

it("keeps only the type and the frames of a Hermes stack", () => {
  const error = new TypeError("no customer Weber\n    at Lindenstraße 14");
  error.stack = `TypeError: ${error.message}\n    at render (address at main.jsbundle:1:4711)`;

  const { message, stack } = redactError(error);

  expect({ message, stack }).toEqual({
    message: "TypeError",
    stack: "TypeError\n    at render (address at main.jsbundle:1:4711)",
  });
});

it("drops the cause", () => {
  expect(redactError(new Error("failed", { cause: "Weber" })).cause).toBeUndefined();
});

it("names only the type of a thrown value that is not an error", () => {
  expect(redactError("Weber").message).toBe("thrown value of type=string");
});
