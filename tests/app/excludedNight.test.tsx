import * as app from './driver';

describe('a night that is left out', () => {
  beforeEach(async () => {
    await app.launchApp(app.createOnboarded(app.createNights(3)));
    await app.openLastNight();
    await app.press('Leave this night out', 'switch');
  });

  test('stays marked after a sync', async () => {
    await app.returnToForeground();
    app.expectText('Left out');
  });

  test('does not count towards the median of a trend', async () => {
    await app.press('Back');
    await app.openTab('Trends');
    app.expectText('Median of 2 nights');
  });

  test('can be included again', async () => {
    await app.press('Leave this night out', 'switch');
    app.expectNoText('Left out');
  });
});
