import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** "4 min ago", "Yesterday", "Jan 3" */
export function lastEdited(
  updatedAt: string,
  now: Date,
  locale: string,
): string {
  const then = new Date(updatedAt);
  const minutes = differenceInMinutes(now, then);
  const days = differenceInCalendarDays(now, then);
  if (minutes < 60) {
    return minutes < 1 ? 'Just now' : `${minutes} min ago`;
  }
  if (days < 2) {
    return days === 0 ? `${Math.floor(minutes / 60)} h ago` : 'Yesterday';
  }
  return then.toLocaleDateString(locale, {
    day: 'numeric',
    month: 'short',
    year: then.getFullYear() === now.getFullYear() ? undefined : 'numeric',
  });
}
