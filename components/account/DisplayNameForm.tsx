import { useState } from "react";
import { useTranslation } from "react-i18next";

import { displayNameSchema } from "../../contract/accounts";
import { DISPLAY_NAME_LENGTH } from "../../contract/limits";
import { useAccountMutation } from "../../hooks/useAccountSync";
import { getErrorMessage } from "../../services/api-errors";
import { Button } from "../button/Button";
import { TextField } from "../field/TextField";

type DisplayNameFormProps = { initialName: string; surface: "card" | "page"; onSaved?: () => void };

export function DisplayNameForm({ initialName, surface, onSaved }: DisplayNameFormProps) {
  const { t } = useTranslation("account");
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useAccountMutation();

  function changeName(text: string) {
    setName(text);
    setErrorMessage(undefined);
  }

  function saveName() {
    const parsedName = displayNameSchema.safeParse(name);
    if (!parsedName.success) {
      setErrorMessage(t("name.length", DISPLAY_NAME_LENGTH));
      return;
    }
    mutate(
      { displayName: parsedName.data },
      { onSuccess: onSaved, onError: (error) => setErrorMessage(getErrorMessage(error)) },
    );
  }

  return (
    <>
      <TextField
        label={t("name.label")}
        value={name}
        error={errorMessage}
        characterLimit={DISPLAY_NAME_LENGTH.max}
        surface={surface}
        onChangeText={changeName}
        onSubmitEditing={saveName}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button label={t("name.save")} isBusy={isPending} onPress={saveName} />
    </>
  );
}
