import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
} from '../../../components/common';
import { BrandColorPicker, type Brand } from '../../brand';
import { useCard } from '../hooks/useCard';
import { useCardExport } from '../hooks/useCardExport';
import { CardPreview } from './CardPreview';
import { DesignPicker } from './DesignPicker';
import { QrCodeSheet } from './QrCodeSheet';

export function CardEditor({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const card = useCard(brand);
  const { exportCard, pendingAction } = useCardExport(card);
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const { design, content } = card;

  return (
    <Screen
      title={t('title')}
      headerActions={
        <IconButton
          icon="download-outline"
          label={t('saveToGallery')}
          onPress={() => exportCard('saveImage')}
          isDisabled={pendingAction !== null}
        />
      }
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon="person-add-outline"
            label={t('shareContact')}
            onPress={() => exportCard('shareContact')}
            isLoading={pendingAction === 'shareContact'}
            isDisabled={pendingAction !== null}
          />
          <Button
            icon="share-social"
            label={t('shareImage')}
            onPress={() => exportCard('shareImage')}
            isLoading={pendingAction === 'shareImage'}
            isDisabled={pendingAction !== null}
          />
        </ButtonRow>
      }
    >
      <CardPreview design={design} content={content} />
      <DesignPicker
        content={content}
        selectedDesign={design}
        onChange={card.selectDesign}
      />
      <BrandColorPicker
        color={content.brand.color}
        onChange={card.selectColor}
      />
      <RowGroup>
        <ListRow
          icon="qr-code-outline"
          title={t('qrCode.show')}
          subtitle={t('qrCode.subtitle')}
          onPress={() => setIsQrCodeOpen(true)}
        />
        <ListRow
          icon="create-outline"
          accent="blue"
          title={t('editDetails')}
          subtitle={t('editDetailsSubtitle')}
          onPress={() => navigation.navigate('BrandKit')}
        />
      </RowGroup>
      {isQrCodeOpen && (
        <QrCodeSheet
          qrValue={content.qrValue}
          onClose={() => setIsQrCodeOpen(false)}
        />
      )}
    </Screen>
  );
}
