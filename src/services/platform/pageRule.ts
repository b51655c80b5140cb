import type { Paper } from '@/types/printer';

/** The CSS that sets a printed page's size and margin. */
export function pageRule({ width, height, margin }: Paper): string {
  return `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
}
