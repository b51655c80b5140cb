import { leafForWord } from '@/utils/finder';

const leafOrSafe = word => leafForWord(word) ?? 'safe';

/** What each sample file must give in New York: time, leaf, word, tags and note. */
export const SAMPLES = {
  'daylio.csv': [
    ['2025-03-07T21:00-05:00', 'content', 'good', ['work', 'walk'], ''],
    ['2025-03-08T00:10-05:00', 'helpless', 'awful', ['work'], 'Two\nlines'],
    ['2025-03-09T02:30-05:00', 'numb', 'meh', [], ''],
    [
      '2025-03-09T20:05-04:00',
      leafOrSafe('wobbly'),
      'wobbly',
      ['Friends'],
      'x < y <sigh>',
    ],
    [
      '2025-03-09T20:05-04:00',
      'cheerful',
      'rad',
      ['Friends', 'movies & tv'],
      'Cinema\nLoved it.\nShe said "again", so twice.\nSleep: 7/10 points',
    ],
  ],
  'daylio-old.csv': [
    ['2016-12-31T23:59-05:00', 'disappointed', 'schlecht', [], ''],
    [
      '2017-03-03T19:45-05:00',
      'content',
      'gut',
      ['Arbeit', 'Lesen'],
      'Müde, aber froh',
    ],
  ],
  'backup.daylio': [
    ['2016-11-05T14:20-04:00', 'numb', 'meh', [], ''],
    ['2019-06-02T00:15+02:00', 'cheerful', 'rad', [], ''],
    [
      '2024-01-31T23:30-05:00',
      leafForWord('frazzled') ?? 'disappointed',
      'frazzled',
      ['garden'],
      'seeds\nsoil & pots',
    ],
  ],
  'how-we-feel.csv': [
    [
      '2026-03-02T08:15-05:00',
      leafForWord('uneasy'),
      'Uneasy',
      ['Co-workers', 'Work'],
      '',
    ],
    [
      '2026-03-03T18:45-05:00',
      'drained',
      'Tired',
      ['Family', 'Home', 'Cooking', 'Resting'],
      '',
    ],
    [
      '2026-03-03T18:45-05:00',
      'relieved',
      null,
      ['Family', 'Home', 'Cooking', 'Resting'],
      'Done, at last',
    ],
  ],
  'pixels.json': [
    ['2025-01-09T12:00-05:00', 'cheerful', null, ['swim', 'hope'], ''],
    [
      '2025-01-09T12:00-05:00',
      'disappointed',
      null,
      ['swim', 'hope'],
      'Better by evening',
    ],
    ['2025-11-20T12:00-05:00', 'numb', null, [], ''],
  ],
  'pixy.json': [
    ['2022-08-01T12:00-04:00', 'disappointed', 'bad', [], ''],
    ['2023-05-06T12:30-04:00', 'proud', null, ['cycling'], 'The long hill'],
  ],
  'spreadsheet.csv': [
    [
      '2026-04-03T12:00-04:00',
      'calm',
      null,
      ['garden', 'family'],
      'Tea; then a nap',
    ],
    [
      '2026-04-25T12:00-04:00',
      leafForWord('stressed'),
      'stressed',
      ['work'],
      '=deadline',
    ],
  ],
};
