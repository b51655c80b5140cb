import { formatNumber } from '@/utils/time/format';

/** "work, home and 3 more". */
export function listOf(items: string[], most: number): string {
  const more = items.length - most;
  return (
    items.slice(0, most).join(', ') +
    (more > 0 ? ` and ${formatNumber(more)} more` : '')
  );
}
