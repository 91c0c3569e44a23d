export const account = {
  title: "Account",
  invitation: {
    heading: "It’s your dictionary too",
    message: "Sign in to vote, write definitions and sync your favourites.",
  },
  name: {
    title: "Change your name",
    choose: "Choose my name",
    label: "Public name",
    length: "The name must have {{min}} to {{max}} characters.",
    save: "Save name",
  },
  signOut: {
    title: "Sign out",
    message: "Your favourites and definitions stay in your account and return when you sign in.",
    unsentFavourites_one:
      "{{count}} change to your favourites hasn’t reached your account. If you sign out now, it will be lost.",
    unsentFavourites_other:
      "{{count}} changes to your favourites haven’t reached your account. If you sign out now, they will be lost.",
    confirm: "Sign out",
    confirmWithUnsent: "Sign out anyway",
    done: "You’re signed out.",
  },
  deletion: {
    title: "Delete account",
    message:
      "Your e-mail address, votes, flags, favourites and unpublished definitions will be erased. This can’t be undone.",
    keepsPublished: "Your published definitions stay in the dictionary, signed “former member”.",
    deletesPublished: "Your published definitions leave the dictionary too, with their votes.",
    deletePublished: "Also delete the published ones",
    confirm: "Delete my account",
    done: "Your account has been deleted.",
  },
  access: {
    signInRequired: "Sign in to see this page.",
    moderatorsOnly: "This page is for Verbete’s moderators only.",
  },
};
