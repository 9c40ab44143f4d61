import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Tag } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { SyncMarker } from '../../sync';
import { hasPassed, type ScoredAttempt } from '../attempts';
import { EXAM_DEFINITIONS } from '../exams';

export function AttemptRow({
  attempt,
}: {
  attempt: ScoredAttempt;
}): ReactElement {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const language = useLanguage();
  const { id, exam, mode, score, total, finishedAt } = attempt;
  const isPassed = hasPassed(attempt);
  const verdict = t(isPassed ? 'result.passed' : 'result.failed');
  return (
    <ListRow
      icon={mode === 'mock' ? 'timer-outline' : 'book-outline'}
      accent={EXAM_DEFINITIONS[exam].accent}
      title={joinDetails([t(`modes.${mode}`), t(`exams.${exam}.title`)])}
      subtitle={formatDate(finishedAt, language, 'dateTime')}
      childrenLabel={mode === 'mock' ? verdict : undefined}
      value={`${score}/${total}`}
      onPress={() => navigation.navigate('AttemptResult', { attemptId: id })}
    >
      {mode === 'mock' && (
        <View style={styles.tags}>
          <Tag label={verdict} accent={isPassed ? 'emerald' : 'red'} />
          <SyncMarker entity="attempt" id={id} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
