import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import type { LatLon } from '../../../shared/types/geo';
import type { DraftStore } from '../createDraftStore';

type Props<Point> = { draft: DraftStore<Point>; index: number; onClose(): void };

export function PointMenu<Point extends LatLon>({ draft, index, onClose }: Props<Point>) {
  const { t } = useTranslation();
  const { formatPosition } = useFormatter();
  const point = draft.getState().points[index];
  return (
    <ActionSheet
      title={t('distanceArea.point', { number: index + 1 })}
      actions={[
        {
          icon: 'map-marker-remove-outline',
          label: t('distanceArea.removePoint'),
          detail: point && formatPosition(point),
          isDestructive: true,
          onPress: () => draft.removePoint(index),
        },
      ]}
      onClose={onClose}
    />
  );
}
