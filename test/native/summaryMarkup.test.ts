import fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';
import { toPrintJob } from '@/screens/SummaryScreen/print/toPrintJob';

/** The markup of a summary that has these words in every place that holds any. */
function markupWith(words) {
  const drawing = {
    width: 9,
    height: 9,
    patches: [],
    labels: [{ text: words, x: 0, y: 0, anchor: 'start' }],
  };
  const row = { label: words, figures: [words], detail: words, drawing };
  const entry = { when: words, feeling: words, tags: words, note: words };
  const summary = {
    range: { from: '2026-09-01', to: '2026-09-30' },
    title: words,
    subtitle: words,
    sections: [{ heading: words, rows: [row], note: words }],
    footnote: words,
    list: { heading: words, entries: [entry] },
  };
  const root = parseDocument(toPrintJob(summary, null).html);
  return {
    text: DomUtils.textContent(root),
    elements: DomUtils.findAll(() => true, root.children).map(
      ({ name, attribs }) => [name, attribs],
    ),
  };
}

const PIECES = [
  '<script>',
  '</p>',
  '<img src=x>',
  '</svg>',
  '<!--',
  '&amp;',
  '&',
  '"',
  "'",
  '\n',
  '$&',
  '😭',
  'أمل',
];

test("whatever a user wrote stays text in the PDF's markup", () => {
  const plain = markupWith('x');
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1 }),
      words => {
        expect(markupWith(words)).toEqual({
          text: words.repeat(plain.text.length),
          elements: plain.elements,
        });
      },
    ),
  );
});

test('NUL and half an emoji are replaced, and a whole emoji is not', () => {
  expect(markupWith('a\0b\ud83dc😭\ude2d').text).toMatch(
    /^(a\ufffdb\ufffdc😭\ufffd)+$/u,
  );
});
