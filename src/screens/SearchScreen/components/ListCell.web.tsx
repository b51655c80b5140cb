import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  index: number;
  ref: Ref<View | null>;
}

const indexOf = (cell: Element): number =>
  Number(cell.getAttribute('data-index'));

/** Works outwards from the cell with the focus, which would lose it if moved. */
function sortCells(list: Element): void {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex(cell =>
    cell.contains(document.activeElement),
  );
  const pivot = focused === -1 ? Math.floor(cells.length / 2) : focused;
  cells.slice(pivot).reduce((above, cell) => {
    if (above.nextSibling !== cell) {
      above.after(cell);
    }
    return cell;
  });
  cells.slice(0, pivot + 1).reduceRight((below, cell) => {
    if (below.previousSibling !== cell) {
      below.before(cell);
    }
    return cell;
  });
}

/**
 * A recycled cell is drawn in a new place but keeps its old one in the page,
 * which Tab and screen readers follow. This one moves in the page too.
 */
export function ListCell({ index, ref, onLayout, ...rest }: Props): ReactNode {
  const cell = useRef<View & HTMLElement>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cell.current, []);
  useLayoutEffect(() => {
    if (cell.current?.parentElement) {
      sortCells(cell.current.parentElement);
    }
  }, [index]);

  // A browser measures late, when the cell may hold another row and its old one be gone.
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
  }, [onLayout]);

  return (
    <View
      {...rest}
      onLayout={event => latest.current?.(event)}
      {...{ dataSet: { index } }}
      ref={cell}
    />
  );
}
