import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type TextInput } from "react-native";

import { SPACING } from "../../constants/layout";
import type { Definition } from "../../contract/definitions";
import { DEFINITION_LENGTH, EXAMPLE_LENGTH } from "../../contract/limits";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useDefinitionForm } from "../../hooks/useDefinitionForm";
import { useGoBackWhen } from "../../hooks/useGoBackWhen";
import { showToast } from "../../stores/toast-store";
import { PolicyLinks } from "../about/PolicyLinks";
import { Button } from "../button/Button";
import { Checkbox } from "../field/Checkbox";
import { TextField } from "../field/TextField";
import { ScreenHeader } from "../screen/ScreenHeader";
import { ScreenScrollView } from "../screen/ScreenScrollView";
import { AppText } from "../text/AppText";
import { Headword } from "../text/Headword";
import { ClassPicker } from "./ClassPicker";
import { DefinitionPreview } from "./DefinitionPreview";
import { DiscardGuard } from "./DiscardGuard";

/** Edits `definition`, or creates a definition of `wordId` when it is undefined. */
export function DefinitionForm({
  wordId,
  definition,
}: {
  wordId: string;
  definition?: Definition;
}) {
  const { t } = useTranslation("definitionForm");
  const contentWidth = useContentWidth();
  const textInputRef = useRef<TextInput>(null);
  const exampleInputRef = useRef<TextInput>(null);
  const { values, errors, setField, ...form } = useDefinitionForm(wordId, definition);
  const mode = definition ? "edit" : "create";
  useGoBackWhen(form.isSaved);

  async function submitOrShowFirstError() {
    const blockingErrors = await form.submitForm();
    if (blockingErrors.text) {
      textInputRef.current?.focus();
    } else if (blockingErrors.example) {
      exampleInputRef.current?.focus();
    } else if (blockingErrors.class) {
      Keyboard.dismiss();
      showToast(blockingErrors.class);
    }
  }

  return (
    <>
      <ScreenHeader
        hasBackButton
        customTitle={
          <AppText role="heading" font="semibold" maxFontSizeMultiplier={1.2}>
            {t(`${mode}.title`)}
          </AppText>
        }
      >
        <Button
          label={t(`${mode}.submit`)}
          isBusy={form.isSaving}
          onPress={() => void submitOrShowFirstError()}
        />
      </ScreenHeader>
      <ScreenScrollView>
        <Headword lemma={wordId} availableWidth={contentWidth} style={styles.headword} />
        <TextField
          ref={textInputRef}
          multiline
          label={t("text.label")}
          placeholder={t("text.placeholder")}
          characterLimit={DEFINITION_LENGTH.max}
          value={values.text}
          error={errors.text}
          onChangeText={(text) => setField("text", text)}
          style={styles.textInput}
        />
        <TextField
          ref={exampleInputRef}
          multiline
          label={t("example.label")}
          placeholder={t("example.placeholder")}
          characterLimit={EXAMPLE_LENGTH.max}
          value={values.example}
          error={errors.example}
          onChangeText={(example) => setField("example", example)}
        />
        <ClassPicker
          value={values.class}
          error={errors.class}
          onChange={(wordClass) => setField("class", wordClass)}
        />
        <Checkbox
          label={t("isSlang")}
          isChecked={values.isSlang}
          onChange={(isSlang) => setField("isSlang", isSlang)}
        />
        <DefinitionPreview lemma={wordId} values={values} />
        <PolicyLinks note={t("reviewNote")} pages={["rules"]} />
      </ScreenScrollView>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </>
  );
}

const styles = StyleSheet.create({
  headword: { marginTop: SPACING.small },
  textInput: { minHeight: 104 },
});
