import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import { formatByteCount } from '../../../utils/byteCount';
import { joinDetails } from '../../../utils/text';
import {
  RESOLUTION_NAMES,
  RESOLUTIONS,
  type Resolution,
  type Wallpaper,
} from '../wallpapers';

interface ResolutionPickerProps {
  wallpaper: Wallpaper;
  value: Resolution;
  isDisabled: boolean;
  onChange: (resolution: Resolution) => void;
}

export function ResolutionPicker({
  wallpaper,
  value,
  isDisabled,
  onChange,
}: ResolutionPickerProps): ReactElement {
  const { t } = useTranslation('wallpapers');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('resolution')} style={styles.options}>
      {RESOLUTIONS.map(resolution => {
        const { width, height, byteCount } =
          wallpaper.details.files[resolution];
        const isSelected = resolution === value;
        const name = RESOLUTION_NAMES[resolution];
        const details = [`${width}×${height}`, formatByteCount(byteCount)];
        return (
          <Touchable
            key={resolution}
            role="radio"
            aria-checked={isSelected}
            label={joinDetails([name, ...details])}
            disabled={isDisabled}
            onPress={() => onChange(resolution)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText variant="subtitle" tone={isSelected ? 'primary' : 'text'}>
              {name}
            </AppText>
            {details.map(detail => (
              <AppText key={detail} variant="caption" tone="textOnTint">
                {detail}
              </AppText>
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
