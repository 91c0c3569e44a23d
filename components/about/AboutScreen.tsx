import type { ReactNode } from "react";

import { Screen } from "../screen/Screen";
import { ScreenHeader } from "../screen/ScreenHeader";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { AppText } from "../text/AppText";

type AboutScreenProps = { title: string; introduction: string; children: ReactNode };

export function AboutScreen({ title, introduction, children }: AboutScreenProps) {
  return (
    <Screen documentTitle={title}>
      <ScreenHeader hasBackButton title={title} />
      {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
      <ScreenScrollView tabIndex={0}>
        <AppText variant="example" color="muted">
          {introduction}
        </AppText>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
