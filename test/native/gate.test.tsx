import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dialog } from '@/components/Dialog';
import { QueryProvider } from '@/shell/QueryProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { Gate } from '@/shell/Gate';
import { createServices } from '@/services/createServices';
import { createStandIns } from '../adapters';

test('on a phone the gate covers the app in the switcher, and unmounts it when locked', async () => {
  jest.useFakeTimers();
  const services = createServices(createStandIns());
  const { appActivity, lock } = services;
  render(
    <ServicesContext value={services}>
      <QueryProvider>
        <Gate>
          <Dialog icon="tag" title="A secret" onCancel={() => {}} />
        </Gate>
      </QueryProvider>
    </ServicesContext>,
  );
  expect(screen.queryByText('A secret')).toBeNull();
  await screen.findByText('A secret');

  await act(() => lock.setEnabled(true));
  act(() => appActivity.moveTo('inactive'));
  expect(screen.getByTestId('cover')).toBeOnTheScreen();

  act(() => {
    appActivity.moveTo('background');
    jest.advanceTimersByTime(61_000);
    appActivity.moveTo('active');
  });
  expect(
    screen.queryByText('A secret', { includeHiddenElements: true }),
  ).toBeNull();
  expect(screen.queryByTestId('cover')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(await screen.findByText('A secret')).toBeOnTheScreen();
});
