import { useTranslation } from "react-i18next";

import { useRandomWord } from "../../hooks/useRandomWord";
import { Button } from "../button/Button";

export function RandomWordButton() {
  const { t } = useTranslation("home");
  const { openRandomWord, isPending } = useRandomWord();
  return <Button icon="dice" label={t("randomWord")} isBusy={isPending} onPress={openRandomWord} />;
}
