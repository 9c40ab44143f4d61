import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ListRow, ProgressBar } from '../../../components/common';
import type { Goal } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing, useTheme } from '../../../theme';
import { calculateGoalPlan } from '../../../utils/finance';
import { formatRupeesInWords, formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { SyncMarker } from '../../sync';
import { GOAL_APPEARANCES } from './goalAppearance';

export function GoalRow({
  goal,
  ownerName,
}: {
  goal: Goal;
  ownerName?: string;
}): ReactElement {
  const { t } = useTranslation('goals');
  const language = useLanguage();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { futureCost, fundedFraction, requiredMonthlySip } =
    calculateGoalPlan(goal);
  const appearance = GOAL_APPEARANCES[goal.type];
  const progressText =
    requiredMonthlySip > 0
      ? joinDetails([
          t('fundedShare', { percent: Math.floor(fundedFraction * 100) }),
          t('sipPerMonth', { amount: formatRupees(requiredMonthlySip) }),
        ])
      : t('covered');
  return (
    <ListRow
      {...appearance}
      title={goal.title ?? t(`types.${goal.type}`)}
      subtitle={joinDetails([
        ownerName,
        t('target', {
          count: goal.years,
          amount: formatRupeesInWords(futureCost, language),
        }),
      ])}
      childrenLabel={progressText}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
    >
      <View style={styles.progress}>
        <ProgressBar
          fraction={fundedFraction}
          label={t('progress')}
          color={colors.accents[appearance.accent]}
        />
        <AppText variant="caption">{progressText}</AppText>
        <SyncMarker entity="goal" id={goal.id} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.sm, gap: spacing.xs },
});
