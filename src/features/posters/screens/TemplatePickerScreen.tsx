import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common';
import { TemplateGallery } from '../components/TemplateGallery';
import { finishTemplatePicker } from '../templatePicker';

export default function TemplatePickerScreen(): ReactElement {
  const { t } = useTranslation('posters');
  return (
    <Screen kind="modal" title={t('gallery.pickTitle')} isScrollable={false}>
      <TemplateGallery mediaType="image" onSelect={finishTemplatePicker} />
    </Screen>
  );
}
