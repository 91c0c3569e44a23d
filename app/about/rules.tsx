import { useTranslation } from "react-i18next";

import { AboutScreen } from "../../components/about/AboutScreen";
import { TextSections } from "../../components/about/TextSections";
import { FLAG_COUNT_THRESHOLD, MAX_DEFINITIONS_PER_DAY } from "../../contract/limits";
import { DICTIONARY_LICENCE } from "../../contract/sources";

export default function RulesRoute() {
  const { t } = useTranslation("about");
  const sections = t("rules.sections", {
    returnObjects: true,
    licence: DICTIONARY_LICENCE.name,
    flagCount: FLAG_COUNT_THRESHOLD,
    dailyLimit: MAX_DEFINITIONS_PER_DAY,
  });
  return (
    <AboutScreen title={t("rules.title")} introduction={t("rules.introduction")}>
      <TextSections sections={sections} />
    </AboutScreen>
  );
}
