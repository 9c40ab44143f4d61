import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Sheet } from '../../../components/common';
import { posterColors, radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { ContactQrCode } from './parts/QrTile';

const MAX_CODE_SIZE = 320;
const QUIET_ZONE = spacing.xl;

interface QrCodeSheetProps {
  qrValue: string;
  onClose: () => void;
}

/** The card's code, large enough to scan from this phone's screen. */
export function QrCodeSheet({
  qrValue,
  onClose,
}: QrCodeSheetProps): ReactElement {
  const { t } = useTranslation('card');
  const { width } = useWindowDimensions();
  return (
    <Sheet title={t('scanToSave')} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t('qrCode.label')}
        style={styles.code}
      >
        <ContactQrCode
          value={qrValue}
          size={Math.min(
            MAX_CODE_SIZE,
            width - 2 * (SCREEN_GUTTER + QUIET_ZONE),
          )}
        />
      </View>
      <AppText tone="textSecondary" align="center">
        {t('qrCode.message')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: QUIET_ZONE,
    borderRadius: radii.xl,
    backgroundColor: posterColors.paper,
  },
});
