import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Template } from '../../../../api/endpoints/templates';
import { IconButton } from '../../../../components/common';
import { useTheme } from '../../../../theme';
import { useFavourites } from '../../hooks/useFavourites';
import { isPoster } from '../../posterBase';

export function EditorHeaderActions({
  template,
}: {
  template: Template;
}): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const navigation = useNavigation();
  const { rose } = useTheme().colors.accents;
  const { isFavourite, toggleFavourite } = useFavourites();
  const isSelected = isFavourite(template);
  return (
    <>
      {template.mediaType === 'image' && isPoster(template) && (
        <IconButton
          icon="paper-plane-outline"
          label={t('common:destinations.sendToMany')}
          onPress={() => navigation.navigate('SendToMany', { template })}
        />
      )}
      <IconButton
        icon={isSelected ? 'heart' : 'heart-outline'}
        color={isSelected ? rose : undefined}
        label={t(isSelected ? 'favourites.remove' : 'favourites.add')}
        onPress={() => toggleFavourite(template)}
      />
    </>
  );
}
