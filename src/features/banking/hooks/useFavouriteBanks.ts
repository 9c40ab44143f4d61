import { usePreference } from '../../../hooks/usePreference';
import { toggleItem } from '../../../utils/toggleItem';

interface FavouriteBanks {
  favouriteIds: string[];
  toggleFavourite: (bankId: string) => void;
}

export function useFavouriteBanks(): FavouriteBanks {
  const [favouriteIds, setFavouriteIds] = usePreference<string[]>(
    'banking.favourites',
    [],
  );
  return {
    favouriteIds,
    toggleFavourite: bankId =>
      setFavouriteIds(toggleItem(favouriteIds, bankId)),
  };
}
