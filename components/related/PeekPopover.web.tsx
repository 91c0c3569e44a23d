import clamp from "lodash/clamp";
import debounce from "lodash/debounce";
import { useEffect, useState, type CSSProperties, type FocusEvent, type PointerEvent } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { useColors } from "../../hooks/useColors";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { PeekContent } from "./PeekContent";
import type { PeekPopoverProps } from "./PeekPopover.types";

const OPEN_DELAY_MS = 350;
const POPOVER_WIDTH = 296;

/** Positions the popover beside `anchor`, on the side of the viewport that has more room. */
function getPopoverStyle(anchor: DOMRect): CSSProperties {
  const maxLeft = window.innerWidth - POPOVER_WIDTH - SPACING.medium;
  const isAbove = anchor.top > window.innerHeight - anchor.bottom;
  return {
    top: isAbove ? "auto" : anchor.bottom,
    bottom: isAbove ? window.innerHeight - anchor.top : "auto",
    left: clamp(anchor.left, SPACING.medium, maxLeft),
    width: POPOVER_WIDTH,
    margin: 0,
    padding: 0,
    border: "none",
    overflow: "visible",
    background: "none",
  };
}

/** Moves `element` to the top layer, above every card, without changing the tab order. */
function showPopover(element: HTMLDivElement | null) {
  element?.showPopover();
}

export function PeekPopover({ word, children }: PeekPopoverProps) {
  const colors = useColors();
  const [anchor, setAnchor] = useState<DOMRect | null>(null);
  const [scheduleOpen] = useState(() =>
    debounce((element: Element) => setAnchor(element.getBoundingClientRect()), OPEN_DELAY_MS),
  );

  useEffect(() => {
    if (!anchor) {
      return undefined;
    }
    const clearAnchor = () => setAnchor(null);
    window.addEventListener("scroll", clearAnchor, { capture: true });
    return () => window.removeEventListener("scroll", clearAnchor, { capture: true });
  }, [anchor]);

  function closePopover() {
    scheduleOpen.cancel();
    setAnchor(null);
  }

  function handlePointerMove(event: PointerEvent) {
    if (event.pointerType === "mouse") {
      scheduleOpen(event.currentTarget);
    }
  }

  function handleFocus(event: FocusEvent) {
    if (event.target.matches(":focus-visible")) {
      scheduleOpen(event.currentTarget);
    }
  }

  function handleBlur(event: FocusEvent) {
    if (!event.currentTarget.contains(event.relatedTarget)) {
      closePopover();
    }
  }

  return (
    <div
      onPointerMove={handlePointerMove}
      onPointerDown={() => scheduleOpen.cancel()}
      onPointerLeave={closePopover}
      onFocus={handleFocus}
      onBlur={handleBlur}
      style={{ maxWidth: "100%" }}
    >
      <div onClickCapture={closePopover}>{children}</div>
      {anchor && (
        <div
          ref={showPopover}
          popover="auto"
          role="dialog"
          aria-label={word.lemma}
          style={getPopoverStyle(anchor)}
        >
          <Card style={[styles.card, { borderColor: colors.hairline }]}>
            <AppText isPortuguese variant="rowTitle">
              {word.lemma}
            </AppText>
            <PeekContent word={word} />
          </Card>
        </div>
      )}
    </div>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, borderWidth: 1, boxShadow: "0 8px 24px #00000033" },
});
