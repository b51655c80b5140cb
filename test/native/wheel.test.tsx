import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions } from 'react-native';
import { createServices } from '@/services/createServices';
import { App } from '../../App';
import { createStandIns } from '../adapters';

const findButton = name =>
  screen.findByRole('button', { name }, { timeout: 10_000 });
const press = async name => {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
};
const title = name => screen.getByRole('heading', { name });

test('on a phone the wheel answers touch, hardware back and a screen reader, and its leaf reaches the chart', async () => {
  jest.useFakeTimers();
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const hardwareBack = () =>
    act(() => {
      listen.mock.calls.findLast(([, handle]) => handle());
    });
  const spokenFocus = () =>
    AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props
      .accessibilityLabel;
  const standIns = createStandIns();
  render(<App services={createServices(standIns)} />);
  await press('New entry');
  await findButton('Sadness');

  // Near the rim, just to the right of six o'clock.
  const ring = screen.getByTestId('wheel-ring', {
    includeHiddenElements: true,
  });
  fireEvent(ring, 'pressIn', {
    nativeEvent: { locationX: 190, locationY: 350 },
  });
  fireEvent.press(ring);
  expect(title('Sadness')).toBeOnTheScreen();
  expect(spokenFocus()).toBe('Hurt');
  expect(screen.getByHintText('Lonely or Rejected')).toHaveAccessibleName(
    'Alone',
  );
  expect(screen.getByRole('button', { name: 'Lonely' })).toBeOnTheScreen();
  await press('Alone');
  expect(standIns.haptics.felt).toEqual(['selection', 'selection']);

  hardwareBack();
  expect(spokenFocus()).toBe('Alone');
  hardwareBack();
  expect(title('How do you feel?')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Find a feeling'), 'so tierd');
  await press(/^Drained/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Nearest: Drained',
  );
  await press('Save');
  await findButton('New entry');

  fireEvent.press(screen.getByRole('tab', { name: 'Insights' }));
  await findButton('Drained, 1 entry');
  expect(
    await screen.findAllByTestId('leaf-bar', { includeHiddenElements: true }),
  ).toHaveLength(1);
});
