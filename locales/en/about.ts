export const about = {
  title: "About",
  version: "Version",
  attribution:
    "Made from Wikcionário, Tatoeba and other open sources, entries written by AI, and the community’s definitions.",
  sources: {
    title: "Sources and licences",
    introduction: "Every definition in Verbete says where it came from.",
    sections: [
      {
        heading: "Our own entries",
        body: "Definitions and examples marked “Verbete · written by AI” were written by an artificial intelligence model and not reviewed by lexicographers. They can be wrong: if you find a mistake, flag the definition.",
      },
      {
        heading: "Community definitions",
        body: "They carry their author’s name and are read by a moderator before they appear.",
      },
    ],
    dictionaryLicence: "Dictionary licence",
    openSources: "Open sources",
    adaptationNote: "We selected, cleaned and rearranged the material from these sources.",
    licenceLabel: "Licence of {{title}}: {{licence}}",
    uses: {
      wikcionario: "Definitions, examples, origins and relations",
      dicionarioAberto: "Definitions of words with no entry yet",
      tatoeba: "Example sentences",
      ptlkb: "Synonyms, antonyms and related words",
      morphynet: "Word families",
      morphobr: "Inflected forms",
      frequency: "Word frequency",
      wikipron: "Pronunciation, for rhymes",
      languagetool: "List of offensive words",
      negativas: "List of words unfit to feature",
    },
  },
  privacy: {
    title: "Privacy",
    introduction: "Verbete has no adverts or trackers, and works without an account.",
    sections: [
      {
        heading: "On your device",
        body: "It keeps your settings, favourites, recently viewed words and, if you sign in, your session. Signing out erases the account’s data from the device.",
      },
      {
        heading: "When you look words up",
        body: "We don’t keep who searched for what, and the server’s logs hold no words or IP addresses. To find the most viewed word, each word you open counts once a day, under a scrambled code made from your account or IP address. The code differs for every word and is erased after midnight in Brasília.",
      },
      {
        heading: "When you sign in",
        body: "Your e-mail address is for signing in, and passes only through the service that delivers the code. To prevent abuse, we keep scrambled codes made from your e-mail and IP addresses for about an hour. A session lasts up to 90 days.",
      },
      {
        heading: "In your account",
        body: "We keep your e-mail address, public name, sign-up date, language, reminder and your device’s notification identifier, if it has one. We also keep your definitions and moderators’ decisions on them, your votes, flags and favourites, including removed ones, to sync your devices.",
      },
      {
        heading: "What others see",
        body: "Your public name and published definitions. Moderators also see those awaiting review, and how many were published or rejected. Nobody sees your e-mail address, your favourites, or who voted or flagged, in the app.",
      },
      {
        heading: "Erasing your data",
        body: "In Settings, tap “Delete account”. Everything of yours is erased at once, except published definitions, which stay as by a “former member” unless you ask to delete them too. Moderators’ decisions stay on record, with no link to you.",
      },
    ],
  },
  rules: {
    title: "Community rules",
    introduction: "Write for someone who has never heard the word and wants to start using it.",
    sections: [
      {
        heading: "Define what people say",
        body: "Slang, regional and new words are welcome, as long as they exist beyond your group of friends. Write in Portuguese, one meaning for each definition, ideally with an example.",
      },
      {
        heading: "Use your own words",
        body: "Don’t copy from other dictionaries, and don’t repeat a definition that is already there: vote for it. What is published joins the dictionary under the {{licence}} licence.",
      },
      {
        heading: "Explain, don’t offend",
        body: "A swear word can be defined, neutrally. We don’t accept attacks on people or groups, personal data, adverts or links.",
      },
      {
        heading: "Vote and flag honestly",
        body: "Use one account. Flag what is offensive, wrong, repeated or spam. At {{flagCount}} flags, a definition is hidden until it is reviewed.",
      },
      {
        heading: "Moderators read everything",
        body: "You can send up to {{dailyLimit}} definitions a day, and edit pending ones or delete any of yours in My contributions.",
      },
    ],
  },
};
