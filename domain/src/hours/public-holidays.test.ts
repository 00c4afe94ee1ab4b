import holidayJp from '@holiday-jp/holiday_jp';
import { expect, it } from 'vitest';
import { DAY_MS } from './japan-time';
import { isPublicHoliday } from './public-holidays';

const dayOf = (date: string) => Date.parse(date) / DAY_MS;

it.each(['2026-05-06', '2026-09-22'])('counts %s as a public holiday', (date) => {
  expect(isPublicHoliday(dayOf(date))).toBe(true);
});

it('gives the holidays of the holiday_jp table from 2022 to 2050', () => {
  const found: string[] = [];
  for (let day = dayOf('2022-01-01'); day <= dayOf('2050-12-31'); day++)
    if (isPublicHoliday(day)) found.push(new Date(day * DAY_MS).toISOString().slice(0, 10));
  expect(found).toEqual(
    Object.keys(holidayJp.holidays)
      .filter((date) => date >= '2022')
      .sort(),
  );
});
