import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { runAsMember } from "../../stores/member-actions";
import { Button } from "../button/Button";

export function AddDefinitionButton({ wordId }: { wordId: string }) {
  const { t } = useTranslation("word");

  function openForm() {
    router.navigate({ pathname: "/definition", params: { wordId } });
  }

  return <Button icon="add" label={t("definitions.add")} onPress={() => runAsMember(openForm)} />;
}
