import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../../api/endpoints/banks';
import { IconButton } from '../../../components/common';
import { useTheme } from '../../../theme';
import { useFavouriteBanks } from '../hooks/useFavouriteBanks';

export function FavouriteButton({ bank }: { bank: Bank }): ReactElement {
  const { t } = useTranslation('banking');
  const { colors } = useTheme();
  const { favouriteIds, toggleFavourite } = useFavouriteBanks();
  const isFavourite = favouriteIds.includes(bank.id);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? colors.primary : colors.textSecondary}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite', {
        bankName: bank.name,
      })}
      onPress={() => toggleFavourite(bank.id)}
    />
  );
}
