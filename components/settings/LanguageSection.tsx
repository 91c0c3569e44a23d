import { useTranslation } from "react-i18next";

import { localeSchema } from "../../contract/accounts";
import { useSettingsStore } from "../../stores/settings-store";
import { Footnote } from "../card/Footnote";
import { SectionHeader } from "../card/SectionHeader";
import { SegmentedControl } from "../field/SegmentedControl";

export function LanguageSection() {
  const { t } = useTranslation("settings");
  const selectedLocale = useSettingsStore((state) => state.locale);
  return (
    <>
      <SectionHeader title={t("language.title")} />
      <SegmentedControl
        label={t("language.title")}
        options={localeSchema.options.map((value) => ({ value, label: t(`language.${value}`) }))}
        value={selectedLocale}
        onChange={(locale) => useSettingsStore.setState({ locale })}
      />
      <Footnote text={t("language.note")} />
    </>
  );
}
