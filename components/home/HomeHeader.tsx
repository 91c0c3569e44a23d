import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ptBR } from "date-fns/locale/pt-BR";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getInterfaceLanguage } from "../../locales/i18n";
import { ScreenHeader } from "../screen/ScreenHeader";
import { AppText } from "../text/AppText";

const DATE_LOCALES = { pt: ptBR, en: enGB };

/** `date` is in YYYY-MM-DD format. */
export function HomeHeader({ date }: { date: string }) {
  const { t } = useTranslation("home");
  return (
    <ScreenHeader title="Verbete">
      <AppText variant="note" color="muted" maxFontSizeMultiplier={1.4} style={styles.date}>
        {format(parseISO(date), t("datePattern"), { locale: DATE_LOCALES[getInterfaceLanguage()] })}
      </AppText>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  date: { maxWidth: "50%", textAlign: "right" },
});
