import { useTranslation } from "react-i18next";

import { useFavouriteSyncQuery } from "../../hooks/useFavouriteSync";
import { useHasHiddenFavourites } from "../../hooks/useFavourites";
import { openSignIn } from "../../services/navigation";
import { Button } from "../button/Button";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { WordListSkeleton } from "../word-list/WordListSkeleton";

/** Explains an empty list: it is loading, failed to load, needs a sign-in or has no words. */
export function NoFavourites() {
  const { t } = useTranslation("favourites");
  const syncQuery = useFavouriteSyncQuery();
  const hasHiddenFavourites = useHasHiddenFavourites();
  if (syncQuery.isPending) {
    return <WordListSkeleton rowCount={5} />;
  }
  if (syncQuery.isLoadingError) {
    return <ErrorState error={syncQuery.error} onRetry={syncQuery.refetch} />;
  }
  if (hasHiddenFavourites) {
    return (
      <EmptyState icon="heart" message={t("sessionExpired")}>
        <Button label={t("signIn")} onPress={openSignIn} />
      </EmptyState>
    );
  }
  return <EmptyState icon="heart" message={t("empty")} />;
}
