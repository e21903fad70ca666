import { expect } from '@playwright/test';
import { MAX_INTENTIONS, MAX_LENGTH } from '../../../src/domain/limits';
import { createWording } from '../../../src/i18n/wording';
import { range } from '../../../src/utils/lists';
import { backupOf } from './backups';
import { backupFile, button, dialog, field, offerFile, tap } from './parent';
import { breakReads, drawPhoto, holdWrites, storedText } from './phone';

const longest = (name, start = '') =>
  `${start}${'Wilhelmina-Maximiliana Woolworthington wandered on. '.repeat(40)}`.slice(
    0,
    MAX_LENGTH[name] - 1,
  ) + 'W';

/** A southern journal with the longest texts allowed. `mark` makes its memory differ. */
const crowdedBackup = (photo, mark) =>
  backupOf({
    settings: { hemisphere: 'south' },
    children: [{ firstName: longest('firstName'), color: 'marigold' }],
    summers: [
      {
        seasonYear: 2025,
        memoryTitle: longest('memoryTitle', mark),
        memoryStory: longest('memoryStory'),
        photo,
      },
    ],
    intentions: range(1, MAX_INTENTIONS).map((n) => ({
      text: longest('text', `${n} `),
      done: n < 3,
    })),
    milestones: [{ date: '2025-02-20', title: longest('title'), note: longest('note') }],
  });

const startingWith = (text) => new RegExp(`^${text}`);

async function firstRun({ page, t, look, tab, open }) {
  await open('/');
  await look('welcome', button(page, t('welcome.addChild')));
  await tab(4);
  await look('welcome-settings');
  await tap(page, t('welcome.addChild'));
  await tap(page, t('common.save'));
  await look('child-form', page.getByRole('alert').first());
  await open('/no-such-page');
  await look('not-found', button(page, t('problems.goHome')));
}

async function summers({ page, t, look, tab, open, dismiss }) {
  await open('/', { sample: '' });
  await look('horizon', page.getByRole('heading'));
  await tap(page, /2021/);
  await look('summer-detail');
  await tap(page, t('common.back'));
  await tab(1);
  await look('this-summer');
  await tap(page, t('intentions.suggestions'));
  await look('suggestions');
  await dismiss();
  await page.getByRole('checkbox').first().locator('+ button').click();
  await look('intention-editor');
  await tap(page, startingWith(t('memory.name')));
  await look('memory-form');
  await field(page, t('memory.title')).fill('The blue canoe');
  await expect.poll(() => storedText(page)).toContain('The blue canoe');
  await page.reload();
  await look('memory-draft', page.getByText(t('forms.draftRestored')));
  await tap(page, t('common.cancel'));
  await look('discard');
  await tap(page, t('forms.discard'));
}

async function milestonesAndBook({ page, t, look, tab, dismiss }) {
  await tab(3);
  await look('book');
  await tap(page, t('book.openPhoto', { year: 2025 }));
  await look('photo-viewer');
  await dismiss();
  await tap(page, t('print.name'));
  await look('print');
  await tap(page, t('print.make'));
  await look('print-notice', button(page, t('backup.understand')));
  await dismiss();
  await tap(page, '2022');
  await look('book-empty');
  await tab(2);
  await look('milestones');
  await tap(page, t('milestones.add'));
  await field(page, t('milestones.date')).fill('2021-02-02');
  await field(page, t('milestones.date')).blur();
  await look('milestone-form');
  await tap(page, t('common.cancel'));
  await tap(page, t('forms.discard'));
  await tap(page, t('search.name'));
  await field(page, t('search.name')).fill('zzz');
  await look('search-nothing', page.getByText(t('search.nothingTitle')));
  await field(page, t('search.name')).fill('first');
  await look('search', button(page, /^First steps/));
  await tap(page, /^First steps/);
  await tap(page, t('common.delete'));
  await look('undo', button(page, t('common.undo')));
}

async function settings({ page, t, look, open, dismiss }) {
  await open('/settings');
  await look('settings', button(page, t('settings.language')));
  for (const [name, key] of [
    ['language', 'settings.language'],
    ['hemisphere', 'settings.hemisphere'],
    ['export-notice', 'backup.export'],
  ]) {
    await tap(page, t(key));
    await look(name);
    await dismiss();
  }
  await tap(page, t('privacy.title'));
  await look('privacy');
  await tap(page, t('common.back'));
  await tap(page, t('settings.children'));
  await look('children');
  await tap(dialog(page), 'Maya');
  await tap(page, t('common.delete'));
  await look('delete-child');
  await dismiss();
  await field(page, t('child.birthDate')).fill('2022-03-10');
  await tap(page, t('common.save'));
  await look('hiding');
}

async function importing({ page, t, look, tab, open, dismiss }) {
  await open('/settings');
  const offer = (backup) => offerFile(page, t('backup.import'), backupFile(backup));
  const photo = await drawPhoto(page, { width: 600, height: 800 });
  await offer('{"schemaVersion": 2}');
  await look('bad-backup', button(page, t('common.ok')));
  await dismiss();

  const release = await holdWrites(page);
  await offer(
    backupOf({
      summers: [{ seasonYear: 2024, memoryTitle: 'The long way home', photo }],
      milestones: [{ date: '2024-05-05', title: 'First haircut' }],
    }),
  );
  await look('progress', page.getByRole('progressbar'));
  await release();
  await look('import-preview', page.getByRole('radiogroup'));
  await dismiss();

  await offer(crowdedBackup(photo));
  await tap(page, t('backup.replace'));
  await look('replace', page.getByText(t('backup.replaceTitle')));
  await tap(page, t('backup.replace'));
  await expect(dialog(page)).toBeHidden();
  await page.reload();
  for (const [position, name] of [
    'horizon',
    'summer',
    'milestones',
    'book',
    'settings',
  ].entries()) {
    await tab(position);
    await look(`longest-${name}`);
  }
  await offer(crowdedBackup(photo, 'Or: '));
  await look('longest-import', page.getByRole('radiogroup'));
  await dismiss();
}

async function troubles({ page, t, look, open }) {
  await page.evaluate(() => localStorage.clear());
  await open('/');
  await look('recovery', button(page, t('recovery.restore')));
  await tap(page, t('recovery.erase'));
  await look('erase');
  await breakReads(page);
  await open('/');
  await look('reopen', page.getByText(t('problems.reopenTitle')));
}

/** Walks through every screen, sheet and dialog on 15 July 2025, and calls `visit(name)` at each. */
export async function tour(page, { language = 'en', textScale = 1, visit }) {
  const guide = {
    page,
    t: createWording({ language, tag: language }).t,
    open: (path, query) =>
      page.goto(`${path}?${new URLSearchParams({ text: textScale, ...query })}`),
    tab: (position) => page.getByRole('tab').nth(position).click(),
    async dismiss() {
      await page.keyboard.press('Escape');
      await expect(dialog(page)).toBeHidden();
    },
    async look(name, landmark) {
      if (landmark) await expect(landmark).toBeVisible();
      await page.evaluate(async () => {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
        await Promise.allSettled([
          ...[...document.images]
            .filter((image) => image.checkVisibility())
            .map((image) => Object.assign(image, { loading: 'eager' }).decode()),
          ...document.getAnimations().map((animation) => animation.finished),
        ]);
      });
      await visit(name);
    },
  };
  for (const part of [firstRun, summers, milestonesAndBook, settings, importing, troubles])
    await part(guide);
}
