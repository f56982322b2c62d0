import { View } from 'react-native';
import { useIsFavourite, useSetFavourite } from '../../hooks/search/useFavourites';
import { useOnlineGuard } from '../../hooks/useOnlineGuard';
import { createStyles, MIN_TOUCH_SIZE, radius } from '../../theme';
import { Icon, IconButton, Touchable, useToast } from '../ui';

interface FavouriteButtonProps {
  listingId: string;
  /** Draws the small round heart of a tile. */
  isCompact?: boolean;
}

export function FavouriteButton({ listingId, isCompact }: FavouriteButtonProps) {
  const styles = useStyles();
  const ensureOnline = useOnlineGuard('Reconnect to change your favourites');
  const isFavourite = useIsFavourite(listingId);
  const { mutate: setFavourite } = useSetFavourite();
  const { showError } = useToast();
  const label = isFavourite ? 'Remove from favourites' : 'Add to favourites';
  const icon = isFavourite ? 'heart' : 'heart-outline';
  const color = isFavourite ? 'accent' : 'text';

  function toggleFavourite() {
    if (ensureOnline())
      setFavourite({ listingId, isFavourite: !isFavourite }, { onError: showError });
  }

  if (!isCompact)
    return <IconButton icon={icon} color={color} label={label} onPress={toggleFavourite} />;
  return (
    <Touchable aria-label={label} onPress={toggleFavourite} style={styles.touchArea}>
      <View style={styles.circle}>
        <Icon name={icon} size={18} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 6 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
