import { useMemo } from 'react';
import type { Occasion } from '../../../api/endpoints/templates';
import { useOccasions } from '../../../hooks/api/useTemplates';
import { useNow } from '../../../hooks/useNow';
import { toCalendarDate, type CalendarDate } from '../../../utils/dates';
import { listUpcomingOccasions } from '../occasions';

interface UpcomingOccasions {
  data: Occasion[] | undefined;
  error: Error | null;
  refetch: () => void;
  today: CalendarDate;
}

export function useUpcomingOccasions(): UpcomingOccasions {
  const { data: occasions, error, refetch } = useOccasions();
  const today = toCalendarDate(useNow());
  const data = useMemo(
    () => occasions && listUpcomingOccasions(occasions, today),
    [occasions, today],
  );
  return { data, error, refetch, today };
}
