import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/common';
import type { Client } from '../../../database/records';
import type { AgendaItem } from '../agenda/agenda';
import { ComposeSheet } from '../components/ComposeSheet';
import type { ContactLog } from './useContactLog';

interface ComposeSheetControl {
  openSheet(item: AgendaItem, client: Client): void;
  /** Render it outside the list, whose rows are recycled. */
  sheet: ReactElement | null;
}

export function useComposeSheet(contactLog: ContactLog): ComposeSheetControl {
  const { t } = useTranslation(['outreach', 'common']);
  const [target, setTarget] = useState<{
    item: AgendaItem;
    client: Client;
  } | null>(null);
  return {
    openSheet: (item, client) => setTarget({ item, client }),
    sheet: target && (
      <ComposeSheet
        {...target}
        onClose={() => setTarget(null)}
        onOpened={() => {
          setTarget(null);
          showToast(t('contactedToast', { name: target.client.name }), {
            action: {
              label: t('common:actions.undo'),
              onPress: () => contactLog.undoContact(target.item),
            },
          });
        }}
      />
    ),
  };
}
