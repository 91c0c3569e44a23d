/* The page, hairline and accent colours of constants/colors.ts, for what the browser draws itself. */
html {
  color-scheme: light dark;
  background: light-dark(#ece7db, #1a1611);
  scrollbar-color: light-dark(#d5cbb6, #463b2c) transparent;
}

* {
  scrollbar-width: thin;
}

:where(:focus-visible) {
  outline: 2px solid light-dark(#9a4f36, #db9672);
  outline-offset: 1px;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
