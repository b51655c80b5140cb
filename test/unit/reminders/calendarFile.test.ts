import ICAL from 'ical.js';
import { writeCalendarFile } from '@/utils/reminders/calendarFile';

const URL = 'https://huefelt.example.org/?new-entry';
/** A Friday, two days before the clocks go forward. */
const NOW = '2026-03-06T21:00:00.000-05:00';

function eventsOf(reminders, url = URL) {
  const text = writeCalendarFile(reminders, NOW, url);
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
}

function firstThree(event) {
  const times = new ICAL.Event(event).iterator();
  return [1, 2, 3].map(() => times.next().toString());
}

test.each(['America/New_York', 'Pacific/Auckland'])(
  'another parser reads events at the wall time, with no zone, when written in %s',
  zone => {
    setTimeZone(zone);
    const events = eventsOf([
      { id: 'a', time: '20:00', weekdays: [0, 1, 2, 3, 4, 5, 6] },
      { id: 'b', time: '02:30', weekdays: [3, 0] },
      { id: 'c', time: '21:01', weekdays: [5] },
      { id: 'd', time: '09:00', weekdays: [] },
    ]);
    expect(events.map(firstThree)).toEqual([
      ['2026-03-07T20:00:00', '2026-03-08T20:00:00', '2026-03-09T20:00:00'],
      ['2026-03-08T02:30:00', '2026-03-11T02:30:00', '2026-03-15T02:30:00'],
      ['2026-03-06T21:01:00', '2026-03-13T21:01:00', '2026-03-20T21:01:00'],
    ]);
    expect(events[0].getFirstPropertyValue('dtstart').zone.tzid).toBe(
      'floating',
    );
  },
);

test('an event rings as it starts, and has the link only if one is given', () => {
  const reminders = [{ id: 'a', time: '20:00', weekdays: [1] }];
  const [event] = eventsOf(reminders);
  expect(event.getFirstPropertyValue('summary')).toBe('How are you feeling?');
  expect(event.getFirstPropertyValue('url')).toBe(URL);
  const alarm = event.getFirstSubcomponent('valarm');
  expect(alarm.getFirstPropertyValue('action')).toBe('DISPLAY');
  expect(Math.abs(alarm.getFirstPropertyValue('trigger').toSeconds())).toBe(0);
  expect(eventsOf(reminders, null)[0].toString()).not.toContain('http');
});
