import { APP_NAMES_BY_PACKAGE, getAppName } from './androidAppNames';

test('names a well-known app', () => {
  expect(getAppName('com.sec.android.app.shealth')).toBe('Samsung Health');
});

test('gives each well-known package its own name', () => {
  expect(new Set(APP_NAMES_BY_PACKAGE.values()).size).toBe(APP_NAMES_BY_PACKAGE.size);
});

test('keeps unlisted packages with the same last segment distinct', () => {
  expect(getAppName('com.first.sleep')).not.toBe(getAppName('com.second.sleep'));
});

test.each([undefined, ''])('names the store itself when the package name is %p', (packageName) => {
  expect(getAppName(packageName)).toBe('Health Connect');
});
