import type { ReactNode } from "react";

import type { WordSummary } from "../../contract/word-summary";

/** `children` is the control whose hover or keyboard focus opens the popover. */
export type PeekPopoverProps = { word: WordSummary; children: ReactNode };
