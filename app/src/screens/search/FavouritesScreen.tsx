import { StyleSheet, View } from 'react-native';
import { ListingGrid } from '../../components/search/ListingGrid';
import { Banner, Screen, StateMessage } from '../../components/ui';
import { useFavourites } from '../../hooks/search/useFavourites';
import { useBrowseAction } from '../../navigation/useBrowseAction';
import { spacing } from '../../theme';

export function FavouritesScreen() {
  const browseAction = useBrowseAction();
  const favourites = useFavourites();
  const alertNote = (
    <View style={styles.note}>
      <Banner
        icon="notifications-outline"
        title="We'll tell you when a price drops or a reserved item is available again."
      />
    </View>
  );

  return (
    <Screen title="Favourites">
      <ListingGrid
        query={favourites}
        header={favourites.data?.length ? alertNote : undefined}
        emptyState={
          <StateMessage
            icon="heart-outline"
            tone="accent"
            title="No favourites yet"
            message="Tap the heart on a listing to keep it here and hear when its price drops."
            action={browseAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.lg } });
