import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { IconCircle } from '../../../shared/components/IconCircle';
import { ListRow } from '../../../shared/components/ListRow';
import { Readout } from '../../../shared/components/Readout';
import { colors } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { selectLiveFix } from '../../../store/locationStore';
import type { Destination } from '../store';

/** With larger system text, one line would cut off what tells two results apart. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;

type Props = {
  destination: Destination;
  /** An icon, or the number of the result's pin. */
  badge: IconName | number;
  tint?: string;
  hasDivider: boolean;
  onPress(destination: Destination): void;
};

export function DestinationRow({ destination, badge, tint, hasDivider, onPress }: Props) {
  const { t } = useTranslation();
  const { formatDistance, formatPosition } = useFormatter();
  const distance = useLocation(state => {
    const fix = selectLiveFix(state);
    return fix && formatDistance(computeDistanceM(fix, destination));
  });
  const { fontScale } = useWindowDimensions();
  const { name, address } = destination;
  return (
    <ListRow
      title={name ?? formatPosition(destination)}
      subtitle={
        name === null ? t('addressFinder.coordinates') : address || formatPosition(destination)
      }
      leading={
        typeof badge === 'number' ? (
          <IconCircle size={32}>
            <Readout value={String(badge)} size={18} color={colors.accent} />
          </IconCircle>
        ) : (
          <IconCircle icon={badge} color={tint} />
        )
      }
      trailing={
        distance && (
          <Readout
            {...distance}
            size={18}
            color={colors.textSecondary}
            unitColor={colors.textMuted}
          />
        )
      }
      hasDivider={hasDivider}
      isMultiline={fontScale > MAX_SINGLE_LINE_FONT_SCALE}
      onPress={() => onPress(destination)}
    />
  );
}
