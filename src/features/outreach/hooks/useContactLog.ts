import { useMemo } from 'react';
import { showSaveError } from '../../../components/common';
import { useRecords } from '../../../hooks/api/useRecords';
import { useAccountGetter } from '../../../services/account';
import type { AgendaItem } from '../agenda/agenda';

export interface ContactLog {
  isContacted(item: AgendaItem): boolean;
  /** Deletes the item's ShareEvents, which also removes them from the client's history. */
  undoContact(item: AgendaItem): Promise<void>;
}

/** An item counts as contacted while a ShareEvent carries its reference, so the mark syncs. */
export function useContactLog(): ContactLog {
  const events = useRecords('shareEvent').data;
  const getAccount = useAccountGetter();
  return useMemo(() => {
    const references = new Set(events?.map(event => event.reference));
    return {
      isContacted: item => references.has(item.reference),
      async undoContact({ reference }) {
        try {
          const { shareEvent } = getAccount().repositories;
          const itemEvents = (await shareEvent.list()).filter(
            event => event.reference === reference,
          );
          await shareEvent.removeMany(itemEvents.map(event => event.id));
        } catch {
          showSaveError();
        }
      },
    };
  }, [events, getAccount]);
}
