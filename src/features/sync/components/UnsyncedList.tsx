import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components/common';
import type { EntityCounts } from '../../../database/outboxTable';
import { ENTITIES } from '../../../database/records';
import { formatNumber } from '../../../utils/money';
import { ENTITY_ICONS } from '../entityIcons';

interface UnsyncedListProps {
  recordCounts: EntityCounts;
  hasProfileChange: boolean;
  localCreationCount?: number;
}

export function UnsyncedList({
  recordCounts,
  hasProfileChange,
  localCreationCount = 0,
}: UnsyncedListProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <RowGroup>
      {hasProfileChange && (
        <ListRow
          icon="color-palette-outline"
          accent="amber"
          title={t('brandKit')}
        />
      )}
      {ENTITIES.flatMap(entity => {
        const count = recordCounts[entity];
        return count ? (
          <ListRow
            key={entity}
            icon={ENTITY_ICONS[entity]}
            accent="amber"
            title={t(`entities.${entity}`, { count })}
            value={formatNumber(count)}
          />
        ) : (
          []
        );
      })}
      {localCreationCount > 0 && (
        <ListRow
          icon="images-outline"
          accent="amber"
          title={t('localCreations')}
          value={formatNumber(localCreationCount)}
        />
      )}
    </RowGroup>
  );
}
