import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../shared/components/AppText';
import { Fade } from '../../shared/components/Fade';
import { MapButton } from '../../shared/components/IconButton';
import { applyOpacity, colors, radii, sizes, spacing } from '../../shared/constants/theme';
import { useAppNavigation } from '../../shared/hooks/useAppNavigation';

type Props = {
  title?: string;
  /** An `AppMap`. */
  map: ReactNode;
  /** A `MapButton` at the end of the header, beside the column. */
  headerButton?: ReactNode;
  /** `MapButton`s for the right-hand column. */
  buttons?: ReactNode;
  /** A `MapSheet` and any modal sheets. */
  children?: ReactNode;
};

/** The top padding that keeps a map's content below the header of a `MapScreen`. */
export function useMapHeaderHeight(): number {
  return useSafeAreaInsets().top + spacing.xs + sizes.header;
}

/** A full-screen map with a round back button, a title pill and a column of buttons. */
export function MapScreen({ title, map, headerButton, buttons, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const top = useSafeAreaInsets().top + spacing.xs;
  const headerHeight = useMapHeaderHeight();
  return (
    <View style={styles.screen}>
      {map}
      <Fade edge="top" opacity={0.9} style={{ height: headerHeight + spacing.xl }} />
      <View style={[styles.header, { top }]}>
        <MapButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
        {title !== undefined && (
          <View style={styles.titlePill}>
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
          </View>
        )}
        {headerButton ? <View style={styles.headerButton}>{headerButton}</View> : null}
      </View>
      <View style={[styles.buttons, { top }]}>{buttons}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg + sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  titlePill: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, 0.95),
  },
  headerButton: { marginLeft: 'auto' },
  buttons: { position: 'absolute', right: spacing.lg, gap: spacing.sm, pointerEvents: 'box-none' },
});
