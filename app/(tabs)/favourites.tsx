import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextButton } from "../../components/button/TextButton";
import { FavouriteList } from "../../components/favourites/FavouriteList";
import { NoFavourites } from "../../components/favourites/NoFavourites";
import { Screen } from "../../components/screen/Screen";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ScreenScrollView } from "../../components/screen/ScreenScrollView";
import { useFavourites } from "../../hooks/useFavourites";

export default function FavouritesRoute() {
  const { t } = useTranslation(["common", "favourites"]);
  const favourites = useFavourites();
  const hasFavourites = favourites.length > 0;
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && !hasFavourites) {
    setIsEditing(false);
  }
  return (
    <Screen documentTitle={t("tabs.favourites")}>
      <ScreenHeader title={t("tabs.favourites")}>
        {hasFavourites && (
          <TextButton
            label={t(isEditing ? "favourites:done" : "favourites:edit")}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.editButton}
          />
        )}
      </ScreenHeader>
      {hasFavourites ? (
        <FavouriteList favourites={favourites} isEditing={isEditing} />
      ) : (
        <ScreenScrollView>
          <NoFavourites />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { alignItems: "flex-end" },
});
