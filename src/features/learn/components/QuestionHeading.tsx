import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { spacing } from '../../../theme';

interface QuestionHeadingProps extends PropsWithChildren {
  index: number;
  total: number;
  chapter?: string | null;
}

/** The question's number, with `children` at the other end of the row. */
export function QuestionHeading({
  index,
  total,
  chapter,
  children,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText
          variant="smallStrong"
          tone="primary"
          role="heading"
          aria-live="polite"
        >
          {t('question.position', { number: index + 1, total })}
        </AppText>
        {!!chapter && (
          <AppText variant="caption" tone="textSecondary">
            {chapter}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
