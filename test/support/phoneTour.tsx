import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { createServices } from '@/services/createServices';
import { App } from '../../App';

const hostsIn = (node, matches) =>
  node.findAll(
    other => other !== node && typeof other.type === 'string' && matches(other),
  );

const nameOf = ({ type, props }) =>
  props.accessibilityLabel ?? props['aria-label'] ?? props.testID ?? type;

/** A screen reader takes an accessible view as one thing, and never goes into it. */
function buriedControls() {
  return hostsIn(screen.UNSAFE_root, ({ props }) => props.accessible).flatMap(
    group =>
      hostsIn(
        group,
        ({ type, props }) => type === 'TextInput' || props.onClick,
      ),
  );
}

/** A view that draws nothing never reaches the phone, and these props do not save it. */
function flattenedViews() {
  return hostsIn(
    screen.UNSAFE_root,
    ({ type, props }) =>
      type === 'View' &&
      (props['aria-live'] || props.onAccessibilityEscape) &&
      props.collapsable !== false,
  );
}

/** Lets queries answer and animations end. */
export async function settle() {
  for (let turn = 0; turn < 3; turn++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

export async function openApp(standIns, journal?) {
  const services = createServices(standIns);
  if (journal) {
    await services.journal.merge(journal);
  }
  render(<App services={services} />);
  await settle();
  return services;
}

/** Presses each in turn. Of two with one name, the later is the one on top. */
export async function press(...names) {
  for (const name of names) {
    const control =
      screen.queryAllByLabelText(name).at(-1) ??
      screen.getAllByText(name).at(-1);
    await act(async () => fireEvent.press(control));
    await settle();
  }
}

export async function fill(label, text) {
  const field = screen.getAllByLabelText(label).at(-1);
  await act(async () => fireEvent.changeText(field, text));
  await settle();
}

/** The text is in view, and nothing that is mounted would work in a browser alone. */
export function see(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
  expect(buriedControls().map(nameOf)).toEqual([]);
  expect(flattenedViews().map(nameOf)).toEqual([]);
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  }
}
