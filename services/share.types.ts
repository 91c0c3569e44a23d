/** Resolves to "copied" when the link went to the clipboard, which the caller must confirm. */
export type ShareLink = (content: { text: string; url: string }) => Promise<"presented" | "copied">;
