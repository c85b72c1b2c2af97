const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Returns an error with the type and the stack frames of `thrown`. Its message, cause and other
 * properties are left out, because they can quote what a user has typed.
 */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`thrown value of type=${typeof thrown}`);
  }
  const frames = (thrown.stack ?? "")
    .replace(thrown.message, "")
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redacted = new Error(thrown.name);
  redacted.stack = [thrown.name, ...frames].join("\n");
  return redacted;
}
