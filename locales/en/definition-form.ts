export const definitionForm = {
  create: {
    title: "New definition",
    submit: "Submit",
    done: "Definition sent! Everyone will see it once a moderator publishes it.",
  },
  edit: { title: "Edit definition", submit: "Save", done: "Changes saved." },
  text: { label: "Definition", placeholder: "What it means, in Portuguese" },
  example: { label: "Example (optional)", placeholder: "A sentence someone would say" },
  class: "Class",
  isSlang: "It’s slang",
  preview: { title: "Preview", placeholder: "Your definition appears here." },
  reviewNote: "A moderator reads every definition before it is published.",
  errors: {
    text: "The definition must have {{min}} to {{max}} characters.",
    example: "The example can have up to {{max}} characters.",
    class: "Choose the word’s class.",
    invalidCharacter: "The text has an invisible character that can’t be saved.",
  },
  discard: {
    title: "Discard your text?",
    message: "What you wrote hasn’t been sent.",
    confirm: "Discard",
    cancel: "Keep writing",
  },
  notEditable: "This definition has been reviewed or deleted. Only pending ones can be edited.",
};
