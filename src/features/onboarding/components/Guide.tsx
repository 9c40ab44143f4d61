import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Dialog } from '../../../components/common';
import { usePreference } from '../../../hooks/usePreference';
import { createStyles, radii, spacing } from '../../../theme';
import { TIPS_BY_GUIDE, type GuideName } from '../guides';

const OPEN_DELAY_MS = 600;

/** A few tips, shown once on the first visit to a main screen. Skip turns every guide off. */
export function Guide({ name }: { name: GuideName }): ReactElement | null {
  const { t } = useTranslation(['guides', 'common']);
  const styles = useStyles();
  const [isEnabled, setIsEnabled] = usePreference('isGuideEnabled', true);
  const [seenNames, setSeenNames] = usePreference<GuideName[]>(
    'seenGuides',
    [],
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [isDelayOver, setIsDelayOver] = useState(false);
  const isDue = useIsFocused() && isEnabled && !seenNames.includes(name);

  useEffect(() => {
    if (!isDue) {
      return undefined;
    }
    const timer = setTimeout(() => setIsDelayOver(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue]);

  const steps = TIPS_BY_GUIDE[name];
  const step = steps[stepIndex];
  if (!isDue || !isDelayOver || !step) {
    return null;
  }
  const closeGuide = (): void => setSeenNames([...seenNames, name]);
  return (
    <Dialog
      icon={step.icon}
      accent={step.accent}
      title={t(`steps.${step.key}.title`)}
      message={t(`steps.${step.key}.message`)}
      onClose={closeGuide}
    >
      <View
        style={styles.dots}
        accessible
        role="img"
        aria-label={t('progress', {
          stepNumber: stepIndex + 1,
          stepCount: steps.length,
        })}
      >
        {steps.map(({ key }, index) => (
          <View
            key={key}
            style={[styles.dot, index === stepIndex && styles.activeDot]}
          />
        ))}
      </View>
      <ButtonRow>
        {stepIndex === 0 ? (
          <Button
            variant="outline"
            label={t('skip')}
            onPress={() => setIsEnabled(false)}
          />
        ) : (
          <Button
            variant="outline"
            label={t('common:actions.back')}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        {stepIndex === steps.length - 1 ? (
          <Button label={t('finish')} onPress={closeGuide} />
        ) : (
          <Button
            label={t('next')}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        )}
      </ButtonRow>
    </Dialog>
  );
}

const useStyles = createStyles(colors => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeDot: { width: 20, backgroundColor: colors.primary },
}));
