import { createUser } from "./fixtures";
import { SIGN_IN_CODE } from "./in-memory-member";
import { fillField, pressControl } from "./interactions";

export async function requestCode(email = createUser().email) {
  await fillField("E-mail", email);
  await pressControl("Enviar código");
}

/** Completes the open sign-in screen. */
export async function completeSignIn() {
  await requestCode();
  await fillField("Código", SIGN_IN_CODE);
}
