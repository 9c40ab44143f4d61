import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../../components/common';
import type { ShareEvent } from '../../../database/records';
import { useRecords } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import { compareText } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatPhoneNumber } from '../../../utils/phoneNumber';

const MAX_ROW_COUNT = 5;

/** Returns `[phoneNumber, time]` for the numbers messaged last that belong to no client. */
function listRecentNumbers(events: readonly ShareEvent[]): [string, string][] {
  const lastTimes = new Map<string, string>();
  for (const { recipientPhone, clientId, at } of events) {
    if (
      recipientPhone &&
      !clientId &&
      at > (lastTimes.get(recipientPhone) ?? '')
    ) {
      lastTimes.set(recipientPhone, at);
    }
  }
  return [...lastTimes]
    .sort(([, firstTime], [, secondTime]) => compareText(secondTime, firstTime))
    .slice(0, MAX_ROW_COUNT);
}

export function RecentNumbers({
  onSelect,
}: {
  onSelect: (phoneText: string) => void;
}): ReactElement | null {
  const { t } = useTranslation('share');
  const language = useLanguage();
  const events = useRecords('shareEvent').data;
  const recentNumbers = useMemo(
    () => listRecentNumbers(events ?? []),
    [events],
  );
  if (recentNumbers.length === 0) {
    return null;
  }
  return (
    <Section title={t('direct.recent')}>
      <RowGroup>
        {recentNumbers.map(([phoneNumber, time]) => (
          <ListRow
            key={phoneNumber}
            icon="time-outline"
            accent="slate"
            title={formatPhoneNumber(phoneNumber)}
            subtitle={formatDate(time, language, 'dateTime')}
            onPress={() => onSelect(formatPhoneNumber(phoneNumber))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
