/** SF Symbols are part of the system, so there is no font to load. */
export function useIconFonts(): boolean {
  return true;
}
