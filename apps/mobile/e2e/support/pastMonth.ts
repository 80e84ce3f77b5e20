import dayjs from 'dayjs';

import { getToday } from './apiSession';
import { expect } from './fixtures';

/** Returns the latest month of `dayCount` days that has ended, with the steps that choose it in the app. */
export function findPastMonth(dayCount) {
  const currentMonth = dayjs(getToday()).startOf('month');
  let month = currentMonth.subtract(1, 'month');
  while (month.daysInMonth() !== dayCount) month = month.subtract(1, 'month');
  const name = month.format('MMMM YYYY');

  return {
    name,
    /** Chooses `day` in the date field or header button named `label`, which must show today. */
    async chooseDay(phone, day, label = 'Date') {
      await phone.tap(new RegExp(`^${label}(,|$)`));
      for (let step = 0; step < currentMonth.diff(month, 'month'); step += 1) await phone.tap('Earlier');
      await phone.tap(new RegExp(`^${day} ${month.format('MMMM')}`));
      await expect(phone.page.getByRole('dialog')).toBeHidden();
    },
    /** Chooses the month with the header's calendar button, which must not show an earlier one. */
    async chooseMonth(phone) {
      await phone.tap('Choose a month');
      await expect(phone.getByRole('radio', /^January/)).toBeVisible();
      const option = phone.getByRole('radio', name);
      if (await option.isHidden()) await phone.tap('Earlier');
      await option.click();
      await expect(phone.page.getByRole('dialog')).toBeHidden();
    },
  };
}
