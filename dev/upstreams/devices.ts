import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { FakeUpstream } from './types';

const MAIL_DIRECTORY = path.resolve(__dirname, '../../out/mail');

/** Django's file backend writes one file per mail, whose name starts with the time. */
function readInbox(): string {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY).sort().reverse() : [];
  const mails = fileNames.map(name => readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8'));
  return mails.join('\n') || 'No mail has been sent.';
}

/** The server writes its mail to `out/mail`, and `/mail/inbox` shows it, newest first. */
const mailUpstream: FakeUpstream = {
  name: 'mail',
  routes: { '/inbox': () => ({ contentType: 'text/plain; charset=utf-8', body: readInbox() }) },
  getEnvironment: () => ({
    EMAIL_URL: `filemail:///${encodeURI(MAIL_DIRECTORY)}`,
    EMAIL_FROM: 'Trigpoint <trigpoint@localhost>',
    THROTTLE_RATES: [
      'devices',
      'device_registration',
      'device_failed_lookup',
      'device_mail_per_client',
      'device_mail_per_address',
    ]
      .map(scope => `${scope}=6000/min`)
      .join(','),
  }),
};

export const devicesUpstreams: FakeUpstream[] = [mailUpstream];
