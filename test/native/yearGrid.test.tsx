import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createServices } from '@/services/createServices';
import { joinPatches } from '@/utils/grid/cellShapes';
import { App } from '../../App';
import { createStandIns } from '../adapters';

jest.mock('@/utils/grid/cellShapes', () => {
  const actual = jest.requireActual('@/utils/grid/cellShapes');
  return { ...actual, joinPatches: jest.fn(actual.joinPatches) };
});

const yearsDrawn = () =>
  joinPatches.mock.calls.filter(([{ length }]) => length >= 365).length;

function fingerOn(month, day) {
  const { width, height } = screen.getByTestId('year-grid').props.style;
  const y = ((month - 0.5) * height) / 12;
  const x = ((day - 0.5) * width) / 31;
  return { x, y, absoluteY: y + 150, pointerType: PointerType.TOUCH };
}

const callout = () =>
  screen.queryByTestId('day-callout', { includeHiddenElements: true });

function start(gestureId, finger) {
  const gesture = createGestureController(gestureId);
  act(() => {
    gesture.begin(finger);
    gesture.activate(finger);
  });
  return gesture;
}

test('on a phone, sliding ticks from day to day without repainting, and lifting opens one', async () => {
  jest.useFakeTimers({ now: new Date(2026, 9, 14, 12) });
  const services = createServices(createStandIns());
  await services.journal.save({
    id: 'one',
    emotionId: 'calm',
    occurredAt: '2026-03-14T09:00:00.000+00:00',
    note: '',
    tagIds: [],
    newTagNames: [],
  });
  render(<App services={services} />);
  await screen.findByText('1 day · 1 entry');
  expect(yearsDrawn()).toBe(1);

  const interrupted = start('grid-hold', fingerOn(5, 1));
  expect(callout()).toHaveTextContent(/Nothing logged/);
  act(() => interrupted.cancel(fingerOn(5, 1)));
  expect(callout()).toBeNull();

  const slide = start('grid-hold', fingerOn(3, 13));
  act(() => slide.update(fingerOn(3, 14)));
  act(() => slide.update(fingerOn(3, 14.2)));
  expect(callout()).toHaveTextContent(/Calm/);
  expect(services.haptics.felt).toEqual(Array(3).fill('selection'));
  expect(yearsDrawn()).toBe(1);

  act(() => slide.end(fingerOn(3, 14)));
  expect(await screen.findByTestId('entry-row')).toHaveTextContent(/Calm/);
  fireEvent.press(screen.getByRole('button', { name: 'Next day' }));
  await screen.findByText('Nothing logged');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('15'),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  const tap = start('grid-tap', fingerOn(3, 14));
  act(() => tap.end(fingerOn(3, 14)));
  expect(await screen.findByTestId('entry-row')).toHaveTextContent(/Calm/);
});
