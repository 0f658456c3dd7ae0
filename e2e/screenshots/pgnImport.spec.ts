import { expect, type Page, test } from '@playwright/test';

import { buildPgnRounds, buildPgnText } from '../../test/builders/buildPgn';
import { callDevControl, openApp, tapButton } from '../support/app';
import { captureScreen, captureState } from '../support/capture';

const OPPONENT_NAMES = ['Okafor, Ben', 'Nair, Priya', 'Silva, Mateo', 'Sato, Yuki', 'Haddad, Omar'];

function buildRound(round: number, movetext?: string, tags = {}) {
  return buildPgnText(movetext, {
    Round: String(round),
    Date: `2026.10.${10 + round}`,
    White: 'Ruiz, Ana',
    Black: OPPONENT_NAMES[round % OPPONENT_NAMES.length],
    TimeControl: '5400+30',
    ...tags,
  });
}

const TOURNAMENT_PGN = [
  ...[1, 2, 3, 4, 5].map((round) => buildRound(round)),
  buildRound(6, undefined, { TimeControl: '?' }),
  buildRound(7, '1. d4 d5 2. c4 e6 3. Nc3 Nf6 4. Ke4 1-0', { TimeControl: '?' }),
  buildRound(8, '1-0', { Black: 'Vachier-Wojciechowska, Maximiliane Alexandra' }),
  buildRound(9, undefined, { Variant: 'Chess960' }),
].join('');

async function pickFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a PGN file');
  await (
    await fileChooser
  ).setFiles({ name: 'games.pgn', mimeType: 'text/plain', buffer: Buffer.from(content) });
}

test('PGN import', async ({ page }) => {
  await openApp(page, '/import');
  await captureScreen(page, 'import-idle');

  await tapButton(page, 'Paste PGN text');
  await tapButton(page, 'Continue');
  await expect(page.getByText('No games found')).toBeVisible();
  await captureState(page, 'import-paste-error');
  await page.getByRole('textbox').fill(buildRound(1));
  await captureState(page, 'import-paste');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 1 game');
  await expect(page.getByText('1 game imported')).toBeVisible();
  await captureState(page, 'import-done');

  await tapButton(page, 'Import more');
  await pickFile(page, TOURNAMENT_PGN);
  await expect(page.getByText('This PGN has 9 games')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await tapButton(page, 'Import 6 games');
  await expect(page.getByText('6 games imported')).toBeVisible();
  await captureScreen(page, 'import-skipped-games');

  await tapButton(page, 'Import more');
  await pickFile(page, buildRound(1) + buildRound(2));
  await expect(page.getByText('No games were imported')).toBeVisible();
  await captureState(page, 'import-nothing-new');

  await tapButton(page, 'Import more');
  await pickFile(page, buildPgnText());
  await tapButton(page, 'Choose a time control');
  await captureState(page, 'import-control-picker');
  await tapButton(page, 'Another time control');
  await captureScreen(page, 'import-control-entry');
  await tapButton(page, 'Save');
  await callDevControl(page, 'setDatabaseReadOnly', true);
  await tapButton(page, 'Import 1 game');
  await expect(page.getByText(/nothing was changed/)).toBeVisible();
  await captureState(page, 'import-save-failed');
});

test('PGN import limits and errors', async ({ page }) => {
  await openApp(page, '/import');
  await pickFile(page, buildPgnRounds(15_020));
  await expect(page.getByText('This PGN has 15,020 games')).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'import-archive-full');
  await tapButton(page, 'Import 15,000 games');
  await expect(page.getByText(/^([3-9]|\d\d)%$/)).toBeVisible({ timeout: 60_000 });
  await captureState(page, 'import-progress');
  await tapButton(page, 'Cancel');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await tapButton(page, 'Cancel');

  const utf32Bytes = Buffer.from([0, 0, 0xfe, 0xff, 0, 0, 0, 0x31]);
  const rejectedFiles = [
    { state: 'no-games', content: 'Pairings for round one', title: 'No games found' },
    {
      state: 'oversized',
      content: Buffer.alloc(11 * 1024 * 1024),
      title: 'This file is too large',
    },
    { state: 'unreadable', content: utf32Bytes, title: "This file couldn't be opened" },
  ];
  for (const { state, content, title } of rejectedFiles) {
    await pickFile(page, content);
    await expect(page.getByText(title)).toBeVisible();
    await captureState(page, `import-${state}`);
  }
});
