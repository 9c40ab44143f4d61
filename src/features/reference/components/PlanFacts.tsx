import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ContentOfKind } from '../../../api/endpoints/content';
import { AppText, HeroCard } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';

/** The narrowest column that holds a UIN at font scale 1. */
const MIN_FACT_WIDTH = 116;

export function PlanFacts({
  details,
}: Pick<ContentOfKind<'plan'>, 'details'>): ReactElement | null {
  const { t } = useTranslation('reference');
  const { hero } = useTheme().colors;
  const minWidth = MIN_FACT_WIDTH * useWindowDimensions().fontScale;
  const facts = details.uin
    ? [...details.facts, { label: t('uin'), value: details.uin }]
    : details.facts;
  if (facts.length === 0) {
    return null;
  }
  return (
    <HeroCard>
      <View style={styles.grid}>
        {facts.map((fact, index) => (
          <View key={index} accessible style={[styles.fact, { minWidth }]}>
            <AppText variant="caption" color={hero.caption}>
              {fact.label}
            </AppText>
            <AppText variant="subtitle" color={hero.text}>
              {fact.value}
            </AppText>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { flexGrow: 1, flexBasis: '40%' },
});
