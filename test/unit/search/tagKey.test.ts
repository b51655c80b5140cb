import fc from 'fast-check';
import { tagKey, tagNameProblem, visibleTagName } from '@/utils/tags/tagName';

test.each([
  ['Work', 'WORK'],
  ['Straße', 'STRASSE'],
  ['İş', 'iş'],
  ['café', 'cafe\u0301'],
  ['☕', '☕\ufe0f'],
  ['❤\ufe0f\u200d🔥', '❤\u200d🔥'],
  ['mum’s', "mum's"],
  ['mum´s', 'mum\u02bcs'],
  ['day  off', 'day\u00a0off'],
  ['\u200b work\u200e', 'wo\u00adrk'],
])('%j is the same tag as %j', (a, b) => {
  expect(tagKey(a)).toBe(tagKey(b));
});

test.each([
  ['café', 'cafe'],
  ['sınır', 'sinir'],
  ["mum's", 'mums'],
  ['👩\u200d💻', '👩💻'],
  ['🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}', '🏴'],
])('%j is another tag than %j', (a, b) => {
  expect(tagKey(a)).not.toBe(tagKey(b));
});

test.each(['\u200b', '\ufe0f \u00ad', '\u3164'])('%j is no name', name => {
  expect(tagNameProblem(name)).toBe('Enter a name for the tag');
  expect(visibleTagName(name)).toBe('Unnamed');
});

test('a name that shows is kept, and has one key however it is padded', () => {
  const unit = fc.constantFrom(..."aZé’'☕字");
  const padding = fc.string({ unit: fc.constantFrom(...' \u200b\u00ad') });
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), padding, (name, pad) => {
      expect(tagKey(pad + name + pad)).toBe(tagKey(name));
      expect(visibleTagName(name + pad)).toBe(name + pad);
    }),
  );
});
