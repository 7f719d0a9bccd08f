import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { Readout } from '../../../shared/components/Readout';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import type { AreaShape } from '../store';
import { formatArea, formatBoundaryLength, formatLandArea } from '../utils/formatArea';
import { ShapeThumbnail } from './ShapeThumbnail';

type Props = { shape: AreaShape; onOpen(): void; onOpenMenu(): void };

export function ShapeCard({ shape, onOpen, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, vertices, areaM2, perimeterM, createdAt } = shape;
  return (
    <Card variant="list">
      <Touchable onPress={onOpen} style={styles.content}>
        <ShapeThumbnail vertices={vertices} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={1}>
            {t('distanceArea.shapes.detail', {
              date: formatter.formatDate(Date.parse(createdAt)),
              perimeter: joinQuantity(formatBoundaryLength(formatter, perimeterM)),
            })}
          </AppText>
          <View style={styles.figures}>
            <Readout size={20} {...formatArea(formatter, areaM2)} />
            <Readout size={20} {...formatLandArea(formatter, areaM2)} />
          </View>
        </View>
      </Touchable>
      <View style={styles.menu}>
        <IconButton
          icon="dots-horizontal"
          color={colors.textSecondary}
          label={t('distanceArea.shapes.options', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  name: { marginRight: sizes.touchTarget - spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
  menu: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
