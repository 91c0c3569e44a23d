export const common = {
  back: "Back",
  cancel: "Cancel",
  clearText: "Clear the text",
  close: "Close",
  loadFailed: "Couldn’t load this",
  loading: "Loading",
  offline: "Offline",
  retry: "Try again",
  seeMore: "See more",
  tabs: { index: "Home", search: "Search", favourites: "Favourites", settings: "Settings" },
  errors: {
    blockedOffline: "You’re offline. Try again when you’re back online.",
    timeout: "This is taking too long. Check your connection and try again.",
    unexpected: "Something went wrong. Try again.",
    unreachable: "No connection. Check your internet and try again.",
  },
  notFound: {
    title: "Page not found",
    message: "This link doesn’t lead to any page of Verbete.",
    goHome: "Go to Home",
  },
};
