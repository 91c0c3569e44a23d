import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Footnote } from "../card/Footnote";
import { RowGroup } from "../card/RowGroup";
import { SectionHeader } from "../card/SectionHeader";
import { SettingsRow } from "./SettingsRow";

const ABOUT_PAGES = ["sources", "privacy", "rules"] as const;

export function AboutSection() {
  const { t } = useTranslation("about");
  return (
    <>
      <SectionHeader title={t("title")} />
      <RowGroup>
        {ABOUT_PAGES.map((page) => (
          <SettingsRow
            key={page}
            icon={page}
            label={t(`${page}.title`)}
            onPress={() => router.navigate(`/about/${page}`)}
          />
        ))}
        <SettingsRow icon="info" label={t("version")} value={Constants.expoConfig?.version} />
      </RowGroup>
      <Footnote text={t("attribution")} />
    </>
  );
}
