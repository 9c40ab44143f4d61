import type { Template } from '../../../api/endpoints/templates';
import { usePreference } from '../../../hooks/usePreference';

interface Favourites {
  /** Newest first. Whole templates are kept, so that the list shows offline. */
  favourites: Template[];
  isFavourite(template: Template): boolean;
  toggleFavourite(template: Template): void;
}

const NO_FAVOURITES: Template[] = [];

export function useFavourites(): Favourites {
  const [favourites, setFavourites] = usePreference(
    'favouriteTemplates',
    NO_FAVOURITES,
  );
  const isFavourite = ({ id }: Template): boolean =>
    favourites.some(favourite => favourite.id === id);
  return {
    favourites,
    isFavourite,
    toggleFavourite: template =>
      setFavourites(
        isFavourite(template)
          ? favourites.filter(({ id }) => id !== template.id)
          : [template, ...favourites],
      ),
  };
}
