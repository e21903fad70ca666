import { test as base, expect } from '@playwright/test';

export { expect };

/** Every test starts on `today`, and fails if the app writes to the console or throws. */
export const test = base.extend({
  today: ['2025-07-15T10:00:00-04:00', { option: true }],
  page: async ({ page, today }, provide) => {
    const complaints = [];
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    page.on('pageerror', (error) => complaints.push(error.message));
    await page.clock.setSystemTime(new Date(today));
    await provide(page);
    expect(complaints).toEqual([]);
  },
});
