import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen } from '../../../components/common';
import { GalleryShortcuts } from '../components/GalleryShortcuts';
import { TemplateGallery } from '../components/TemplateGallery';
import { UpcomingOccasions } from '../components/UpcomingOccasions';

export default function PostersScreen(): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const navigation = useNavigation();
  return (
    <Screen
      kind="tab"
      title={t('common:tabs.Posters')}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="heart-outline"
          label={t('favourites.title')}
          onPress={() => navigation.navigate('Favourites')}
        />
      }
    >
      <TemplateGallery
        introduction={
          <>
            <UpcomingOccasions />
            <GalleryShortcuts />
          </>
        }
      />
    </Screen>
  );
}
