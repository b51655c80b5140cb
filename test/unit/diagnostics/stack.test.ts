import fc from 'fast-check';
import { FRAME_LIMIT } from '@/services/diagnostics/schema';
import { formatFrame, parseStack, traceOf } from '@/services/diagnostics/stack';

const BUNDLES = ['index-Ab_3.js', 'index.android.bundle', 'main.jsbundle'];
const WEB = 'https://example.org/assets/index-Ab_3.js';

const framesOf = (stack, message) =>
  parseStack(stack, message, BUNDLES).map(formatFrame);

test.each([
  [
    'Chrome',
    `TypeError: oops\n    at save (${WEB}:12:345)\n    at Array.map (<anonymous>)\n    at async ${WEB}:1:9`,
    ['index-Ab_3.js:12:345', 'index-Ab_3.js:1:9'],
  ],
  [
    'Firefox',
    `save@${WEB}:12:345\npromise callback*open/<@${WEB}:3:4\n@${WEB}:1:9\n`,
    ['index-Ab_3.js:12:345', 'index-Ab_3.js:3:4', 'index-Ab_3.js:1:9'],
  ],
  [
    'Safari',
    `save@${WEB}:12:345\nmap@[native code]\nmodule code@${WEB}:1:9`,
    ['index-Ab_3.js:12:345', 'index-Ab_3.js:1:9'],
  ],
  [
    'Hermes on Android',
    'TypeError: oops\n    at save (address at index.android.bundle:1:366)\n    at forEach (native)\n    ... skipping 95 frames\n    at tryCallOne (address at InternalBytecode.js:1:1180)\n    at global (address at index.android.bundle:1:0)',
    ['index.android.bundle:1:366', 'index.android.bundle:1:0'],
  ],
  [
    'Hermes on iOS, whose path names the install',
    'TypeError: oops\n    at save (address at /private/var/containers/Bundle/Application/5D1C-77AE/Huefelt.app/main.jsbundle:1:2204)',
    ['main.jsbundle:1:2204'],
  ],
])('reads a stack from %s', (_engine, stack, frames) => {
  expect(framesOf(stack, 'oops')).toEqual(frames);
});

test('reads the stack of an error with no message', () => {
  expect(framesOf(`Error\n    at ${WEB}:1:2`, '')).toEqual([
    'index-Ab_3.js:1:2',
  ]);
});

test('leaves out frames in files that are not the app’s', () => {
  const stack = `Error: x\n    at a (chrome-extension://abc/blocker.js:1:2)\n    at b (/home/ann/my-index-Ab_3.js:3:4)`;
  expect(framesOf(stack, 'x')).toEqual([]);
});

test('keeps no frames when the stack holds a message other than the error’s', () => {
  const stack = `Error: call me\non\n    at ${WEB}:555:1234\n    at ${WEB}:1:2`;
  for (const message of ['', 'call me', 'Could not save']) {
    expect(framesOf(stack, message)).toEqual([]);
  }
});

const frameLike = fc
  .tuple(
    fc.constantFrom('    at diary (', '    at ', 'diary@'),
    fc.nat(9999),
    fc.nat(9999),
  )
  .map(([start, line, column]) => `${start}${WEB}:${line}:${column}`);
const lines = fc
  .array(
    fc.oneof(frameLike, fc.string({ unit: 'binary' }), fc.constant('Error: x')),
    { maxLength: 30, size: 'max' },
  )
  .chain(parts => fc.constantFrom('\n', '\r\n').map(end => parts.join(end)));

test('no message changes the frames, however like a stack it looks', () => {
  fc.assert(
    fc.property(lines, message => {
      const withHeader = `${new TypeError(message)}\n    at save (${WEB}:7:8)`;
      expect(framesOf(withHeader, message)).toEqual(['index-Ab_3.js:7:8']);
      expect(framesOf(`save@${WEB}:7:8`, message)).toEqual([
        'index-Ab_3.js:7:8',
      ]);
    }),
    { numRuns: 500 },
  );
});

test('any text at all gives a bounded list of positions in known bundles', () => {
  const manyFrames = fc
    .array(fc.bigInt({ min: 0n, max: 10n ** 9n }), {
      maxLength: 300,
      size: 'max',
    })
    .map(columns => columns.map(column => `f@${WEB}:1:${column}`).join('\n'));
  fc.assert(
    fc.property(fc.oneof(lines, manyFrames), fc.string(), (stack, message) => {
      const frames = framesOf(stack, message);
      expect(frames.length).toBeLessThanOrEqual(FRAME_LIMIT);
      expect(frames.join(' ')).toMatch(/^(index-Ab_3\.js:\d{1,8}:\d{1,8} ?)*$/);
    }),
    { numRuns: 500 },
  );
});

test.each([
  [new RangeError('x'), 'RangeError'],
  [Object.assign(new Error('x'), { name: 'AnnSmithError' }), 'other'],
  ['a thrown note', 'other'],
  [{ name: 'TypeError', stack: `save@${WEB}:1:2` }, 'other'],
  [null, 'other'],
])('names only a known class: %p', (thrown, errorClass) => {
  expect(traceOf(thrown, BUNDLES)).toEqual({ errorClass, frames: [] });
});
