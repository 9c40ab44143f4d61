import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ScrollRow, Touchable } from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import type { CardContent } from '../cardContent';
import { CARD_DESIGNS, type CardDesign } from './designs';
import { getCardSize, VisitingCard } from './VisitingCard';

const THUMBNAIL_HEIGHT = 60;

interface DesignPickerProps {
  content: CardContent;
  selectedDesign: CardDesign;
  onChange: (design: CardDesign) => void;
}

export function DesignPicker({
  content,
  selectedDesign,
  onChange,
}: DesignPickerProps): ReactElement {
  const { t } = useTranslation('card');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('design')}>
      <ScrollRow>
        {CARD_DESIGNS.map(design => {
          const isSelected = design === selectedDesign;
          const label = t(`designs.${design.id}`);
          return (
            <Touchable
              key={design.id}
              role="radio"
              aria-checked={isSelected}
              label={label}
              onPress={() => onChange(design)}
              style={styles.option}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <VisitingCard
                  design={design}
                  content={{ ...content, qrValue: null }}
                  scale={
                    THUMBNAIL_HEIGHT / getCardSize(design, content.brand).height
                  }
                />
              </View>
              <AppText
                variant="label"
                tone={isSelected ? 'primary' : 'textSecondary'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollRow>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  option: { alignItems: 'center', gap: spacing.xs },
  frame: {
    minWidth: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: colors.cardBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.mutedFill,
  },
  selectedFrame: { borderColor: colors.primary },
}));
