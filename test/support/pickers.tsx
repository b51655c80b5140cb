import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ToastProvider } from '@/shell/ToastProvider';

const { DateTimeFormat } = Intl;

const noonAt = offset => date => Date.parse(`${date}T12:00${offset}`);

/** The two ends of the world, where a day read in any other zone is the wrong one. */
export const FAR_ZONES = [
  ['Pacific/Kiritimati', noonAt('+14:00')],
  ['Pacific/Pago_Pago', noonAt('-11:00')],
];

/** As on Hermes after a flight: a new `Intl.DateTimeFormat` sees the zone, and `Date` does not. */
export function flyTo(timeZone) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (_, options) => new DateTimeFormat('en-US', { timeZone, ...options }),
    );
}

export const tap = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Draws a field named "When" that keeps its value, and returns the list of its changes. */
export function drawField(Field, { value: first, ...props }) {
  const changes = [];
  function Holder() {
    const [value, setValue] = useState(first);
    const onChange = next => {
      changes.push(next);
      setValue(next);
    };
    return <Field label="When" {...props} value={value} onChange={onChange} />;
  }
  render(<Holder />, { wrapper: ToastProvider });
  return changes;
}
