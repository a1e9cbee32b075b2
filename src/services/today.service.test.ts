import { getPastDate, listRecentDates, TestPhone, TODAY } from '../../tests/logic/TestPhone';
import { getTodayOverview } from './today.service';

const TOMORROW = '2026-03-11';

describe('Today', () => {
  test('shows last night and the last seven dates', async () => {
    const phone = await TestPhone.createWithNights([2, 0].map(getPastDate));
    const overview = getTodayOverview(phone.view);
    expect(overview).toMatchObject({
      isLastNight: true,
      latest: { night: { id: TODAY }, baselineProgress: 2 },
    });
    expect(overview.recentDays.map(({ date }) => date)).toEqual(listRecentDates(7));
  });

  test('offers the newest night when last night is missing', async () => {
    const phone = await TestPhone.createWithNights([getPastDate(3)]);
    expect(getTodayOverview(phone.view)).toMatchObject({
      isLastNight: false,
      latest: { night: { id: '2026-03-07' } },
    });
  });

  test('never shows a night dated after today', async () => {
    const phone = await TestPhone.createWithNights([TODAY, TOMORROW]);
    expect(phone.listNightIds()).toEqual([TODAY, TOMORROW]);
    expect(getTodayOverview(phone.view).latest.night.id).toBe(TODAY);
  });

  test('at 01:00 still shows the previous morning', async () => {
    const phone = await TestPhone.createWithNights([TODAY]);
    phone.clock.time = Date.parse(`${TOMORROW}T01:00Z`);
    expect(getTodayOverview(phone.view)).toMatchObject({ isLastNight: true });
  });
});
