export const widgets = {
  title: "Widgets",
  day: { title: "Word of the day", description: "A new word to discover every day." },
  random: { title: "Random word", description: "A word picked at random every 6 hours." },
  empty: "Open the app to load words.",
  randomSection: "Random word · every 6 hours",
  howToAdd: "How to add one",
  steps: {
    hold: "Touch and hold the home screen.",
    find: "Open Widgets and find Verbete.",
    findOnIos: "Tap Edit or +, open Widgets and find Verbete.",
    drag: "Pick one and drag it into place.",
  },
  sizes: "Both come in small and medium. A tap opens the word.",
  phoneOnly: "Widgets are in the phone app.",
  pin: "Add to home screen",
  pinUnsupported: "This device can’t add widgets from here. Follow the steps below.",
};
