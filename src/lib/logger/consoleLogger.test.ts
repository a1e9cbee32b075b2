import { attempt } from 'es-toolkit/util';
import { consoleLogger } from './consoleLogger';

function captureLog(cause: unknown): string {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  consoleLogger.logError('Saving failed', cause);
  const [text] = warn.mock.calls[0];
  warn.mockRestore();
  return text;
}

test('logs the message and the chain of causes', () => {
  const text = captureLog(new Error('outer', { cause: new TypeError('inner') }));
  expect(text).toMatch(/^Saving failed: Error: outer.*Caused by TypeError: inner/s);
});

test('omits the text that a JSON syntax error quotes', () => {
  const [error] = attempt(() => JSON.parse('private note'));
  expect(captureLog(new SyntaxError(String(error)))).toBe('Saving failed: SyntaxError');
});

test('omits the content of a thrown value that is not an error', () => {
  expect(captureLog({ bpm: 52 })).toBe('Saving failed: a thrown object');
});
