import { z } from "zod";

import { createTextSchema } from "./input";
import { DISPLAY_NAME_LENGTH, SIGN_IN_CODE_LENGTH } from "./limits";
import { cleanText } from "./text";

export type Language = "pt" | "en";

export const localeSchema = z.enum(["auto", "pt", "en"]);
export type Locale = z.infer<typeof localeSchema>;

export const emailSchema = z
  .string()
  .overwrite((email) => cleanText(email).toLowerCase())
  .max(254, { abort: true })
  .check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => cleanText(code).replace(/[ -]/g, ""))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

export const displayNameSchema = createTextSchema(DISPLAY_NAME_LENGTH);

const preferencesSchema = z.object({
  displayName: displayNameSchema,
  locale: localeSchema,
  notifyDaily: z.boolean(),
  notifyTime: z.iso.time({ precision: -1 }).describe("HH:mm"),
  pushToken: createTextSchema({ min: 1, max: 500 }).nullable(),
});

export const userChangesSchema = preferencesSchema.partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userSchema = preferencesSchema.extend({
  id: z.string(),
  email: z.string(),
  role: z.enum(["member", "moderator"]),
  hasDefaultName: z.boolean().describe("True until the member sets `displayName`."),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
