type DayPeriod = 'morning' | 'afternoon' | 'evening';

export function getDayPeriod(hour: number): DayPeriod {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
