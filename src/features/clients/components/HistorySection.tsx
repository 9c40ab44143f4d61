import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  type IconName,
} from '../../../components/common';
import type { ShareEvent } from '../../../database/records';
import { useLanguage } from '../../../hooks/useLanguage';
import { compareText } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const PAGE_SIZE = 5;
const PURPOSES = [
  'birthday',
  'anniversary',
  'premiumDue',
  'maturity',
  'enquiry',
  'campaign',
  'report',
  'call',
] as const;
const CHANNEL_ICONS = {
  call: 'call',
  whatsapp: 'logo-whatsapp',
  other: 'share-social',
} satisfies Record<string, IconName>;

function HistoryRow({ event }: { event: ShareEvent }): ReactElement {
  const { t } = useTranslation('clients');
  const language = useLanguage();
  const purpose =
    PURPOSES.find(knownPurpose => knownPurpose === event.purpose) ?? 'message';
  const channel =
    event.channel === 'call' || event.channel === 'whatsapp'
      ? event.channel
      : 'other';
  return (
    <ListRow
      icon={CHANNEL_ICONS[channel]}
      accent="slate"
      title={t(`history.purposes.${purpose}`)}
      subtitle={joinDetails([
        formatDate(event.at, language, 'dateTime'),
        t(`history.channels.${channel}`),
      ])}
    />
  );
}

export function HistorySection({
  events,
}: {
  events: readonly ShareEvent[];
}): ReactElement {
  const { t } = useTranslation('clients');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const latestEvents = [...events]
    .sort((first, second) => compareText(second.at, first.at))
    .slice(0, visibleCount);
  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {latestEvents.map(event => (
          <HistoryRow key={event.id} event={event} />
        ))}
        {events.length === 0 && (
          <ListRow
            icon="time-outline"
            accent="slate"
            title={t('history.empty')}
            subtitle={t('history.emptyHint')}
          />
        )}
        {events.length > visibleCount && (
          <Button
            variant="text"
            size="small"
            label={t('history.showMore')}
            onPress={() => setVisibleCount(visibleCount * 3)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
