import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { InlineState } from '../../../shared/components/InlineState';
import type { Tone } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { NoticeName } from '../utils/selectNotice';

const NOTICES: Record<NoticeName, { icon: IconName; tone: Tone; canRetry?: boolean }> = {
  firstUse: { icon: 'map-search-outline', tone: 'accent' },
  noMatches: { icon: 'map-marker-question-outline', tone: 'neutral' },
  noTownMatches: { icon: 'map-marker-question-outline', tone: 'neutral' },
  streetSearchDown: { icon: 'road-variant', tone: 'warning', canRetry: true },
  timeout: { icon: 'timer-sand', tone: 'warning', canRetry: true },
  offline: { icon: 'cloud-off-outline', tone: 'neutral' },
  refused: { icon: 'earth-off', tone: 'neutral' },
  throttled: { icon: 'timer-pause-outline', tone: 'warning', canRetry: true },
  unavailable: { icon: 'server-off', tone: 'warning', canRetry: true },
  shortPlusCode: { icon: 'plus-box-outline', tone: 'accent' },
  unreadableLink: { icon: 'link-variant-off', tone: 'neutral' },
  invalidCoordinates: { icon: 'crosshairs-question', tone: 'neutral' },
  tooLong: { icon: 'text-long', tone: 'neutral' },
};

export function SearchNotice({ name, onRetry }: { name: NoticeName; onRetry(): void }) {
  const { t } = useTranslation();
  const { icon, tone, canRetry } = NOTICES[name];
  const title = t(`addressFinder.notices.${name}.title`);
  useAnnouncement(name === 'firstUse' ? null : title);
  return (
    <InlineState
      icon={icon}
      tone={tone}
      title={title}
      message={t(`addressFinder.notices.${name}.message`)}
    >
      {canRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </InlineState>
  );
}
