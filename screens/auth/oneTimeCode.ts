import { z } from "zod";

import { requiredText } from "../../utils/validators";

const CODE_PATTERN = /\b[2-9A-HJ-NP-Z]{5}-[2-9A-HJ-NP-Z]{5}\b/g;

/** Accepts the code, or the whole message that ends with it: messengers copy only whole messages. */
export const oneTimeCode = z
  .string()
  .transform((text) => text.match(CODE_PATTERN)?.at(-1) ?? text)
  .pipe(requiredText);
