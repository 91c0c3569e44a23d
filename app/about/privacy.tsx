import { useTranslation } from "react-i18next";

import { AboutScreen } from "../../components/about/AboutScreen";
import { TextSections } from "../../components/about/TextSections";

export default function PrivacyRoute() {
  const { t } = useTranslation("about");
  return (
    <AboutScreen title={t("privacy.title")} introduction={t("privacy.introduction")}>
      <TextSections sections={t("privacy.sections", { returnObjects: true })} />
    </AboutScreen>
  );
}
