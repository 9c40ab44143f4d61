import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { FittedText, useViewExporter } from '../../../components/capture';
import {
  AppText,
  Button,
  Card,
  showSaveError,
} from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import { useAccountGetter } from '../../../services/account';
import { createExportPath } from '../../../services/exportFiles';
import { posterColors, radii, spacing } from '../../../theme';
import type { Brand } from '../../brand';
import { useShareActions } from '../../share';
import { formatWebsiteAddress } from '../slug';

const IMAGE_SIZE = 1080;
/** The code and its text fit side by side from this screen width, in units of the font scale. */
const MIN_SINGLE_ROW_WIDTH = 340;

interface QrCodeProps {
  url: string;
  brand: Brand;
}

function QrCodeImage({
  url,
  brand,
  scale,
}: QrCodeProps & { scale: number }): ReactElement {
  const textProps = {
    width: 920,
    maxLineCount: 1,
    align: 'center',
    scale,
  } as const;
  return (
    <View
      style={[
        styles.image,
        {
          width: IMAGE_SIZE * scale,
          height: IMAGE_SIZE * scale,
          gap: 56 * scale,
        },
      ]}
    >
      <FittedText
        {...textProps}
        text={brand.name}
        maxHeight={120}
        maxFontSize={72}
        weight={700}
        color={brand.color}
      />
      <QRCode
        value={url}
        size={640 * scale}
        color={posterColors.ink}
        backgroundColor={posterColors.paper}
      />
      <FittedText
        {...textProps}
        text={formatWebsiteAddress(url)}
        maxHeight={70}
        maxFontSize={42}
        weight={600}
        color={posterColors.ink}
      />
    </View>
  );
}

export function QrCodeCard({ url, brand }: QrCodeProps): ReactElement {
  const { t } = useTranslation(['website', 'common']);
  const { fileSystem } = usePlatform();
  const getAccount = useAccountGetter();
  const exportView = useViewExporter();
  const { shareFile } = useShareActions();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const textAlign = isSingleRow ? 'left' : 'center';
  const shareImage = useMutation({
    mutationFn: async () => {
      const path = await createExportPath(fileSystem, getAccount(), 'png');
      await exportView({
        width: IMAGE_SIZE,
        height: IMAGE_SIZE,
        path,
        render: scale => <QrCodeImage url={url} brand={brand} scale={scale} />,
      });
      await shareFile({ path, mimeType: 'image/png', caption: url });
    },
    onError: showSaveError,
  });

  return (
    <Card style={[styles.card, isSingleRow && styles.singleRow]}>
      <View
        accessible
        role="img"
        aria-label={t('qrCode.title')}
        style={styles.code}
      >
        <QRCode
          value={url}
          size={104}
          color={posterColors.ink}
          backgroundColor={posterColors.paper}
        />
      </View>
      <View style={[styles.texts, isSingleRow && styles.textsBesideCode]}>
        <AppText variant="bodyStrong" align={textAlign}>
          {t('qrCode.title')}
        </AppText>
        <AppText variant="caption" tone="textSecondary" align={textAlign}>
          {t('qrCode.message')}
        </AppText>
        <Button
          variant="tinted"
          size="small"
          label={t('qrCode.share')}
          onPress={shareImage.mutate}
          isLoading={shareImage.isPending}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: posterColors.paper,
  },
  card: { alignItems: 'center' },
  singleRow: { flexDirection: 'row' },
  code: {
    padding: spacing.sm,
    borderRadius: radii.xs,
    backgroundColor: posterColors.paper,
  },
  texts: { alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  textsBesideCode: { flex: 1, alignItems: 'flex-start' },
  button: { maxWidth: '100%' },
});
