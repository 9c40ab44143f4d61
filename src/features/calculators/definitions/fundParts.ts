import type { FundHistory } from '../formulas/navSeries';
import type { DateRange } from '../formulas/pastPerformance';
import { toDate, toPhrase, type DisplayText } from '../model/displayText';

export function listFaceValueNotes(
  { faceValueChanges }: FundHistory,
  { startDate, endDate }: DateRange,
): DisplayText[] {
  return faceValueChanges
    .filter(({ date }) => date > startDate && date <= endDate)
    .map(({ date }) =>
      toPhrase('notes.faceValueChange', { date: toDate(date) }),
    );
}
