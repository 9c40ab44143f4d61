import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Tag } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { getAppearance, type ReferenceItem } from '../kinds';
import { describeItem } from '../referenceItems';

export function ItemHeading({ item }: { item: ReferenceItem }): ReactElement {
  const { t } = useTranslation('reference');
  const language = useLanguage();
  const description = describeItem(item, t, language);
  return (
    <View style={styles.heading}>
      {description !== '' && (
        <Tag {...getAppearance(item)} label={description} />
      )}
      <AppText variant="heading" role="heading">
        {item.title}
      </AppText>
      {!!item.summary && (
        <AppText variant="reading" tone="textSecondary">
          {item.summary}
        </AppText>
      )}
      {item.kind !== 'message' && (
        <AppText variant="label" tone="textSecondary">
          {t('asOf', {
            date: formatDate(item.asOfDate ?? item.publishedAt, language),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm } });
