import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { InlineState } from '../../../shared/components/InlineState';
import { Screen } from '../../../shared/components/Screen';

type Props = { title: string; status: 'loading' | 'failed'; onRetry(): void };

/** The screen shown until the track summaries have been read. */
export function LibraryLoadState({ title, status, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {status === 'loading' ? (
        <InlineState title={t('tracks.library.loading')} />
      ) : (
        <InlineState
          icon="database-alert-outline"
          tone="danger"
          title={t('tracks.library.loadFailedTitle')}
          message={t('tracks.library.loadFailedMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </InlineState>
      )}
    </Screen>
  );
}
