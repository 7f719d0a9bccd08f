import { useTranslation } from 'react-i18next';
import { Ellipse, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { colors } from '../../../shared/constants/theme';

const PIN_PATH = 'M20 38C14 30.5 7 25 7 16a13 13 0 0 1 26 0c0 9-7 14.5-13 22Z';
const STAR_PATH = 'm20 8.5 2.2 4.8 5.2.6-3.9 3.6 1.1 5.1L20 20l-4.6 2.6 1.1-5.1-3.9-3.6 5.2-.6Z';

export function PlacesTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const count = useStore(useRuntime().stores.places, state => state.items.length);
  return (
    <TileContent value={formatNumber(count)} unit={t('places.tileUnit')}>
      <Ellipse
        cx={20}
        cy={38}
        rx={13}
        ry={4}
        fill={colors.accent}
        fillOpacity={0.14}
        stroke={colors.accent}
        strokeOpacity={0.45}
      />
      <Path d={PIN_PATH} fill={colors.accent} />
      <Path d={STAR_PATH} fill={colors.onAccent} />
    </TileContent>
  );
}
