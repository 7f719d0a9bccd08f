import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n, type TranslationKey } from '../../../i18n';
import { type ApiErrorKind, getApiErrorKind } from '../../../shared/api/apiError';
import { Banner } from '../../../shared/components/Banner';
import { PromptSheet } from '../../../shared/components/PromptSheet';

/** Only the shape is checked here. The server decides what a valid address is. */
const addressSchema = z
  .string()
  .trim()
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: () => i18n.t('findDevice.mail.invalidRequest'),
    }),
  );

const FAILURE_KEYS: Record<ApiErrorKind, TranslationKey> = {
  invalidRequest: 'findDevice.mail.invalidRequest',
  throttled: 'findDevice.mail.throttled',
  notFound: 'findDevice.mail.notFound',
  timeout: 'findDevice.mail.unreachable',
  unreachable: 'findDevice.mail.unreachable',
  refused: 'findDevice.mail.failed',
  serverError: 'findDevice.mail.failed',
};

type Props = { onSend(address: string): Promise<void>; onClose(): void };

export function MailCodeSheet({ onSend, onClose }: Props) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<ApiErrorKind | null>(null);

  async function send(address: string): Promise<boolean> {
    setFailure(null);
    try {
      await onSend(address);
      return true;
    } catch (error) {
      setFailure(getApiErrorKind(error));
      return false;
    }
  }

  return (
    <PromptSheet
      title={t('findDevice.mail.title')}
      field={{
        label: t('findDevice.mail.address'),
        hint: t('findDevice.mail.hint'),
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      schema={addressSchema}
      submitLabel={t('findDevice.mail.send')}
      onSubmit={send}
      onClose={onClose}
    >
      {failure && (
        <Banner tone="danger" icon="email-alert-outline" title={t(FAILURE_KEYS[failure])} />
      )}
    </PromptSheet>
  );
}
