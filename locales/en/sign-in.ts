export const signIn = {
  title: "Sign in",
  blockedOffline: "You can’t sign in while offline. Wait for your connection to come back.",
  signedInAs: "You’re signed in as {{name}}.",
  email: {
    heading: "Sign in to Verbete",
    message:
      "Vote for the best definitions, write your own and take your favourites to any device.",
    label: "E-mail",
    placeholder: "name@example.com",
    invalid: "Enter an address like name@example.com.",
    submit: "Send code",
    terms:
      "There’s no password, and your address is never shown to anyone. By signing in you accept the community rules.",
  },
  code: {
    heading: "Check your e-mail",
    message: "We sent a code and a link, valid for {{minutes}} minutes, to",
    label: "Code",
    invalid: "The code has {{length}} digits.",
    submit: "Confirm",
    useAnotherEmail: "Use another e-mail",
    resend: "Resend the code",
    resent: "We sent another code. Check your spam folder too.",
  },
  link: {
    heading: "One last step",
    message: "You’re about to sign in as",
    submit: "Confirm and sign in",
    requestNewCode: "Ask for a new code",
    openApp: "Continue in the app",
  },
  otherAccount: {
    heading: "You’re using another account",
    message: "Sign out of {{email}} to sign in as",
  },
  name: {
    heading: "Choose your name",
    message: "It appears beside your definitions. For now, you are",
    skip: "Not now",
  },
};
