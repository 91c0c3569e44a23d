import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import type { FormNote } from "../../contract/word-summary";
import type { WordEntry } from "../../contract/words";
import { useWordNavigation } from "../../hooks/useWordNavigation";
import { Touchable } from "../button/Touchable";
import { RowGroup } from "../card/RowGroup";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { FormNoteText } from "../word-list/FormNoteText";

type FormNotesProps = {
  /** The form through which this entry was reached. */
  formNote: FormNote | null;
  otherLemmas: WordEntry["formOf"];
};

export function FormNotes({ formNote, otherLemmas }: FormNotesProps) {
  const { t } = useTranslation("word");
  const { getLinkProps } = useWordNavigation();
  if (!formNote && otherLemmas.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {formNote && (
        <View style={styles.note}>
          <FormNoteText formNote={formNote} />
        </View>
      )}
      {otherLemmas.map((word) => (
        <Touchable key={word.id} {...getLinkProps(word)} style={[styles.note, styles.link]}>
          <AppText variant="gloss" color="muted" style={styles.linkText}>
            {t("alsoFormOf", { form: word.formNote.form })}{" "}
            <AppText isPortuguese variant="gloss" font="semibold" color="accent">
              {word.lemma}
            </AppText>
          </AppText>
          <Icon name="chevronRight" size={16} color="muted" />
        </Touchable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.medium },
  link: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  linkText: { flex: 1 },
});
