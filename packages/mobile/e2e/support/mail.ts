// Reads the mail that the development server writes to files.
import fs from 'node:fs';
import path from 'node:path';

const MAIL_DIRECTORY = path.join(__dirname, '../../../server/.dev-data/mail');

/** The directory outlives a run, so `recipient` must be unique. */
export function readMailText(recipient: string): string {
  const text = fs
    .readdirSync(MAIL_DIRECTORY)
    .filter(name => name.endsWith('.txt'))
    .map(name => fs.readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8'))
    .find(content => content.startsWith(`To: ${recipient}\n`));
  if (text === undefined) {
    throw new Error(`No mail was sent to ${recipient}.`);
  }
  return text;
}
