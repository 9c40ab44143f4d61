import { useLanguage } from '../../../hooks/useLanguage';
import { usePreference } from '../../../hooks/usePreference';
import type { Language } from '../../../i18n/languages';
import { toggleItem } from '../../../utils/toggleItem';

interface Bookmarks {
  /** Most recent first. */
  bookmarkedItemIds: string[];
  toggleBookmark: (itemId: string) => void;
}

const NO_BOOKMARKS: string[] = [];

/** The language filter. It is stored per app language, so that changing that language resets it. */
export function useContentLanguage(): [Language, (language: Language) => void] {
  const appLanguage = useLanguage();
  return usePreference(`reference.language.${appLanguage}`, appLanguage);
}

export function useBookmarks(): Bookmarks {
  const [bookmarkedItemIds, setBookmarkedItemIds] = usePreference(
    'reference.bookmarks',
    NO_BOOKMARKS,
  );
  return {
    bookmarkedItemIds,
    toggleBookmark: itemId =>
      setBookmarkedItemIds(toggleItem(bookmarkedItemIds, itemId)),
  };
}
