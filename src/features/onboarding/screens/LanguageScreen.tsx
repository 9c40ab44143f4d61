import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppMark,
  AppText,
  Button,
  HeroCard,
  Icon,
  Screen,
  Touchable,
} from '../../../components/common';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { useSettings } from '../../../store/settingsStore';
import { createStyles, radii, spacing, useTheme } from '../../../theme';
import { PosterFan } from '../components/PosterFan';
import { getDeviceLanguage } from '../deviceLanguage';

/** The first launch. Its text follows the highlighted language before that is stored. */
export function LanguageScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const storeLanguage = useSettings(settings => settings.setLanguage);
  const [language, setLanguage] = useState(getDeviceLanguage);
  const { i18n } = useTranslation();
  const t = i18n.getFixedT(language, ['onboarding', 'common']);

  return (
    <Screen
      title={t('chooseLanguage')}
      header={<View style={{ height: insets.top }} />}
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={() => storeLanguage(language)}
        />
      }
    >
      <HeroCard style={styles.hero}>
        <View style={styles.illustrationArea}>
          <View style={StyleSheet.absoluteFill}>
            <PosterFan />
          </View>
        </View>
        <View style={styles.wordmark}>
          <AppMark size={44} />
          <AppText
            variant="display"
            color={colors.hero.text}
            maxFontSizeMultiplier={1.4}
          >
            {t('common:appName')}
          </AppText>
        </View>
        <AppText variant="reading" color={colors.hero.caption} align="center">
          {t('tagline')}
        </AppText>
      </HeroCard>
      <AppText variant="subtitle" role="heading">
        {t('chooseLanguage')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('chooseLanguage')}
        style={styles.options}
      >
        {LANGUAGES.map(option => {
          const isSelected = option === language;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              label={LANGUAGE_NAMES[option]}
              onPress={() => setLanguage(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="subtitle" style={styles.name}>
                {LANGUAGE_NAMES[option]}
              </AppText>
              <AppText variant="small" tone="textOnTint">
                {t('greeting', { lng: option })}
              </AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? colors.primary : colors.inputBorder}
              />
            </Touchable>
          );
        })}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  /** Takes the height that the language options leave. */
  illustrationArea: { flexGrow: 1, alignSelf: 'stretch', maxHeight: 210 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  name: { flex: 1 },
}));
