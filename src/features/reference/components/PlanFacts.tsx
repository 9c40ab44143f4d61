import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContentOfKind } from '../../../api/endpoints/content';
import { AppText, HeroCard } from '../../../components/common';
import { spacing, useTheme } from '../../../theme';

export function PlanFacts({
  details,
}: Pick<ContentOfKind<'plan'>, 'details'>): ReactElement | null {
  const { t } = useTranslation('reference');
  const { hero } = useTheme().colors;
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
          <View key={index} accessible style={styles.fact}>
            <AppText
              variant="caption"
              color={hero.caption}
              maxFontSizeMultiplier={1.3}
            >
              {fact.label}
            </AppText>
            <AppText
              variant="subtitle"
              color={hero.text}
              maxFontSizeMultiplier={1.3}
            >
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
