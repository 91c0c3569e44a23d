import { useTranslation } from "react-i18next";

import type { WordSummary } from "../../contract/word-summary";
import { useIsFavourite } from "../../hooks/useFavourites";
import { playSelectionHaptic } from "../../services/haptics";
import { setFavourite } from "../../stores/favourite-actions";
import { IconButton } from "../button/IconButton";

export function FavouriteButton({ word }: { word: WordSummary }) {
  const { t } = useTranslation("favourites");
  const isFavourite = useIsFavourite(word.id);

  function toggleFavourite() {
    playSelectionHaptic();
    void setFavourite(word, { isFavourite: !isFavourite });
  }

  return (
    <IconButton
      icon={isFavourite ? "heartFilled" : "heart"}
      color={isFavourite ? "accent" : "ink"}
      label={t(isFavourite ? "removeWord" : "addWord", { lemma: word.lemma })}
      onPress={toggleFavourite}
    />
  );
}
