import type { z } from "zod";

/** Returns the code that a form shows for `input`. */
export function getErrorCode(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues[0].message;
}
