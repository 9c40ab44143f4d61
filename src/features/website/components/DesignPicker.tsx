import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WebsiteDesign } from '../../../api/endpoints/website';
import { AppText, Field, Icon, Touchable } from '../../../components/common';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import type { Brand } from '../../brand';
import { WEBSITE_DESIGNS } from '../websiteForm';
import { DesignThumbnail } from './DesignThumbnail';

interface DesignPickerProps {
  brand: Brand;
  value: WebsiteDesign;
  onChange: (design: WebsiteDesign) => void;
}

export function DesignPicker({
  brand,
  value,
  onChange,
}: DesignPickerProps): ReactElement {
  const { t } = useTranslation('website');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Field label={t('form.design')}>
      <View role="radiogroup" aria-label={t('form.design')} style={styles.row}>
        {WEBSITE_DESIGNS.map(design => {
          const isSelected = design === value;
          return (
            <Touchable
              key={design}
              role="radio"
              aria-checked={isSelected}
              label={t(`designs.${design}`)}
              onPress={() => onChange(design)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <DesignThumbnail design={design} brand={brand} />
              </View>
              <View style={styles.caption}>
                {isSelected && (
                  <Icon
                    name="checkmark-circle"
                    size={16}
                    color={colors.primary}
                  />
                )}
                <AppText
                  variant="smallStrong"
                  tone={isSelected ? 'primary' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {t(`designs.${design}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: { flex: 1, gap: spacing.xs },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
  },
  selectedFrame: { borderColor: colors.primary },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
}));
