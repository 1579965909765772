import fc from 'fast-check';
import {inspect} from 'node:util';

import {anonymiseError} from 'services/anonymiseError';

const SECRET = 'Marta 25–23';
const FALSE_FRAME = '    at Marta (address at index.android.bundle:25:23)';
const HERMES_FRAMES = [
  '    at replay (address at index.android.bundle:1:48213)',
  '    at forEach (native)',
  '    at anonymous (address at InternalBytecode.js:1:1874)',
].join('\n');

function hermesError(name, message, after = '') {
  const error = Object.assign(new Error(message), {name});
  error.stack = `${error}\n${HERMES_FRAMES}${after}`;
  return error;
}

const throwSecret = () => {
  throw new Error(SECRET);
};

test.each([
  ['a message', new Error(SECRET)],
  ['a message of several lines', new Error(`Bad rally\n${SECRET}\n`)],
  ['a message that imitates a frame', new Error(`Bad rally\n${FALSE_FRAME}`)],
  ['a cause', new Error('Bad rally', {cause: new Error(SECRET)})],
  ['a cause in the stack', hermesError('Error', '', `\nBy\n${FALSE_FRAME}`)],
  ['a custom name', hermesError(`${SECRET}\n${FALSE_FRAME}`, '')],
  ['a property', Object.assign(new Error(), {player: SECRET})],
  [
    'a replaced message',
    Object.assign(hermesError('Error', `ab\n${FALSE_FRAME}`), {message: 'cd'}),
  ],
  [
    'a stack that throws',
    Object.defineProperty(new Error(), 'stack', {get: throwSecret}),
  ],
  ['a thrown string', `${SECRET}\n${FALSE_FRAME}`],
  ['a thrown object', {name: 'Error', stack: `Error\n${FALSE_FRAME}`}],
  ['a thrown null', null],
])('only the code is left of %s', (_kind, thrown) => {
  const error = anonymiseError('render', thrown);
  expect(String(error)).toBe('Error: render');
  expect(inspect(error, {showHidden: true})).not.toMatch(/Marta|25–23/);
});

test('exactly the true frames are kept, whatever the name and message', () => {
  const text = fc
    .array(fc.oneof(fc.string(), fc.constantFrom('\n', '\r\n', FALSE_FRAME)))
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(text, text, (name, message) => {
      expect(anonymiseError('file', hermesError(name, message)).stack).toBe(
        `Error: file\n${HERMES_FRAMES}`,
      );
    }),
  );
});
