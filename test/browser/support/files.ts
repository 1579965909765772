import {readFile} from 'node:fs/promises';

import type {Coach} from './Coach';

/** Taps a control and reads the file that it hands over. */
export async function download(coach: Coach, control: string) {
  const started = coach.page.waitForEvent('download');
  await coach.tap(control);
  const file = await started;
  const text = await readFile(await file.path(), 'utf8');
  return {name: file.suggestedFilename(), text};
}

/** Taps a control and picks a file with this content. */
export async function pickFile(coach: Coach, control: string, text: string) {
  const opened = coach.page.waitForEvent('filechooser');
  await coach.tap(control);
  const chooser = await opened;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
