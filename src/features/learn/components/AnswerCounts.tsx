import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/common';
import { spacing } from '../../../theme';
import { countUnanswered } from '../attempts';
import type { MockSession } from '../mockSession';

/** Uses the palette's colours, so that it also serves as its legend. */
export function AnswerCounts({
  session: { answers, markedIndexes },
}: {
  session: MockSession;
}): ReactElement {
  const { t } = useTranslation('learn');
  const unansweredCount = countUnanswered(answers);
  return (
    <View style={styles.counts}>
      <Tag
        accent="blue"
        icon="square"
        label={`${t('palette.answered')} ${answers.length - unansweredCount}`}
      />
      <Tag
        icon="square-outline"
        label={`${t('palette.unanswered')} ${unansweredCount}`}
      />
      <Tag
        accent="amber"
        icon="flag"
        label={`${t('palette.marked')} ${markedIndexes.length}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
