import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Tag } from '../../../components/common';
import { ValueRow } from '../../../components/records';
import type { Client } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getAgeYears } from '../needsAnalysisSchema';

export function AboutSection({
  client,
}: {
  client: Client;
}): ReactElement | null {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const { dob, anniversaryDate, tags, notes } = client;
  const facts = [
    {
      label: t('detail.birthday'),
      value:
        dob &&
        joinDetails([
          formatDate(dob, language),
          t('detail.age', { ageYears: getAgeYears(client) }),
        ]),
    },
    {
      label: t('form.anniversary'),
      value: anniversaryDate && formatDate(anniversaryDate, language),
    },
    {
      label: t('form.language'),
      value: client.language && LANGUAGE_NAMES[client.language],
    },
    { label: t('form.salutation'), value: client.salutation },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  if (facts.length === 0 && tags.length === 0 && !notes) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {facts.map(fact => (
        <ValueRow key={fact.label} {...fact} />
      ))}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(tag => (
            <Tag key={tag} label={tag} icon="pricetag-outline" accent="blue" />
          ))}
        </View>
      )}
      {!!notes && (
        <AppText variant="small" selectable>
          {notes}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
