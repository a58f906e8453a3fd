import { scrubError } from './crashReport';

function createError(message, frames) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

it('keeps only function names and positions of a Hermes stack', () => {
  const error = createError('Mia asked "why?"', [
    '    at CardScreen (address at /Users/mia/main.jsbundle:1:2048)',
    '    at apply (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:77)',
  ]);

  expect(scrubError(error)).toEqual({
    errorName: 'TypeError',
    stackFrames: ['CardScreen:1:2048', 'anonymous:1:77'],
  });
});

it('drops a message line that looks like a stack frame', () => {
  const error = createError('first line\n at Mia (home:1:2)', []);

  expect(scrubError(error).stackFrames).toEqual([]);
});

it('replaces a name that is not an error class', () => {
  const error = Object.assign(new Error(), { name: 'Mia' });

  expect(scrubError(error).errorName).toBe('Error');
});

it('reports nothing of a thrown string', () => {
  expect(scrubError('Mia')).toEqual({
    errorName: 'UnknownError',
    stackFrames: [],
  });
});
