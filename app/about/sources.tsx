import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { AboutScreen } from "../../components/about/AboutScreen";
import { SourceRow } from "../../components/about/SourceRow";
import { TextSections } from "../../components/about/TextSections";
import { Footnote } from "../../components/card/Footnote";
import { RowGroup } from "../../components/card/RowGroup";
import { SectionHeader } from "../../components/card/SectionHeader";
import { SettingsRow } from "../../components/settings/SettingsRow";
import { DICTIONARY_LICENCE, OPEN_SOURCES, type OpenSourceName } from "../../contract/sources";

const SOURCE_NAMES = Object.keys(OPEN_SOURCES) as OpenSourceName[];

export default function SourcesRoute() {
  const { t } = useTranslation("about");
  return (
    <AboutScreen title={t("sources.title")} introduction={t("sources.introduction")}>
      <TextSections sections={t("sources.sections", { returnObjects: true })} />
      <RowGroup>
        <SettingsRow
          icon="sources"
          label={t("sources.dictionaryLicence")}
          value={DICTIONARY_LICENCE.name}
          onPress={() => void Linking.openURL(DICTIONARY_LICENCE.url)}
        />
      </RowGroup>
      <SectionHeader title={t("sources.openSources")} />
      <RowGroup>
        {SOURCE_NAMES.map((name) => (
          <SourceRow key={name} name={name} />
        ))}
      </RowGroup>
      <Footnote text={t("sources.adaptationNote")} />
    </AboutScreen>
  );
}
