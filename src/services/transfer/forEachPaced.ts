import type { Progress } from '@/types/import';
import { letScreenDraw } from './letScreenDraw';

const ITEMS_AT_ONCE = 2000;

/** `forEach`, with pauses in which progress is reported and the screen can draw. */
export async function forEachPaced<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  onProgress?: Progress,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % ITEMS_AT_ONCE === 0) {
      onProgress?.(index / items.length);
      await letScreenDraw();
    }
    visit(items[index] as Item, index);
  }
}
