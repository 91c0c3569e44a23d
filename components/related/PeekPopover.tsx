import type { PeekPopoverProps } from "./PeekPopover.types";

/** Phones have no hover; there, a long press opens PeekSheet. */
export function PeekPopover({ children }: PeekPopoverProps) {
  return children;
}
