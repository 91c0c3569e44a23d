export const contributions = {
  title: "My contributions",
  empty: {
    title: "No definitions yet",
    message: "Open a word and tap “Add definition”. You can even propose a new word.",
    action: "Search for a word",
  },
  statuses: {
    pending: "pending",
    published: "published",
    rejected: "rejected",
    hidden: "hidden",
  },
  statusNotes: {
    pending: "waiting for a moderator",
    rejected: "turned down by a moderator",
    hidden: "taken down by flags or by a moderator",
  },
  score_zero: "{{count}} points",
  score_one: "{{count}} point",
  score_other: "{{count}} points",
  age: {
    now: "just now",
    minutes: "{{count}} min ago",
    hours: "{{count}} h ago",
    days_one: "{{count}} day ago",
    days_other: "{{count}} days ago",
  },
  edit: "Edit",
  delete: "Delete",
  deletion: {
    title: "Delete this definition?",
    message: "Your definition of “{{lemma}}” will be erased. This can’t be undone.",
    confirm: "Delete definition",
    done: "Definition deleted.",
  },
};
