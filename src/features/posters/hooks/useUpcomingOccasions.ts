import { useMemo } from 'react';
import type { Occasion } from '../../../api/endpoints/templates';
import { useOccasions } from '../../../hooks/api/useTemplates';
import { useToday } from '../../../hooks/useNow';
import { type CalendarDate } from '../../../utils/dates';
import { listUpcomingOccasions } from '../occasions';

interface UpcomingOccasions {
  data: Occasion[] | undefined;
  error: Error | null;
  refetch: () => void;
  today: CalendarDate;
}

export function useUpcomingOccasions(): UpcomingOccasions {
  const { data: occasions, error, refetch } = useOccasions();
  const today = useToday();
  const data = useMemo(
    () => occasions && listUpcomingOccasions(occasions, today),
    [occasions, today],
  );
  return { data, error, refetch, today };
}
