import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  HeroCard,
  HeroStatistics,
  HeroValue,
  Icon,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing, useTheme } from '../../../theme';
import { formatFigure, formatWordsNote } from '../model/formatText';
import type { CalculatorResult } from '../model/result';

interface ResultHeroProps {
  result: CalculatorResult | undefined;
  /** Says what to do when there is no result. */
  hint: string;
}

export function ResultHero({ result, hint }: ResultHeroProps): ReactElement {
  const { t } = useTranslation('calculators');
  const language = useLanguage();
  const { hero } = useTheme().colors;
  // The card keeps its height without a result, so that the fields do not move during typing.
  const [resultHeight, setResultHeight] = useState(0);

  if (!result) {
    return (
      <HeroCard style={[styles.emptyCard, { minHeight: resultHeight }]}>
        <Icon name="calculator-outline" size={28} color={hero.caption} />
        <AppText variant="subtitle" color={hero.text} align="center">
          {t('screen.noResult')}
        </AppText>
        <AppText variant="small" color={hero.caption} align="center">
          {hint}
        </AppText>
      </HeroCard>
    );
  }
  const { label, value } = formatFigure(result.headline, language);
  return (
    <View
      role="summary"
      testID="calculator-result"
      onLayout={event => setResultHeight(event.nativeEvent.layout.height)}
    >
      <HeroCard>
        <HeroValue
          caption={label}
          value={value}
          note={formatWordsNote(result.headline.value, language)}
        />
        <HeroStatistics
          statistics={result.statistics.map(figure =>
            formatFigure(figure, language),
          )}
        />
      </HeroCard>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
