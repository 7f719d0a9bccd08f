import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useToolLayout } from '../../../core/tools/useToolLayout';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Fade } from '../../../shared/components/Fade';
import { IconButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { ScreenProps } from '../../../shared/types/navigation';
import { RecordingStrips, useRecordingStripsHeight } from '../components/RecordingStrips';
import { TileGrid } from '../components/TileGrid';
import { ToolTile } from '../components/ToolTile';
import { UnavailableTile } from '../components/UnavailableTile';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { banners, shown, unavailable } = useToolLayout();
  const bottomPadding = useBottomPadding();
  const paddingBottom = bottomPadding + useRecordingStripsHeight();
  // A banner for a transient state, such as waiting for a fix, would move the tiles under the user's finger.
  const hasAccessProblem = useLocation(
    state => state.permission !== 'granted' || !state.isLocationEnabled || !state.isPrecise,
  );
  const openEditTools = (): void => navigation.navigate('EditTools');
  useLocationUpdates();

  return (
    <Screen isScrollable={false}>
      <View style={styles.header}>
        <Logo size={30} />
        <AppText role="heading" variant="title" style={styles.title}>
          {t('common.appName')}
        </AppText>
        <IconButton
          icon="pencil-outline"
          color={colors.textSecondary}
          label={t('home.edit.title')}
          onPress={openEditTools}
        />
        <IconButton
          icon="cog-outline"
          color={colors.textSecondary}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {hasAccessProblem && <LocationBanner />}
        {banners.map(({ tool, isVisible }) => isVisible && <ToolTile key={tool.id} tool={tool} />)}
        <SectionHeader title={t('home.tools')} style={styles.section} />
        <TileGrid>
          {shown.map(tool => (
            <ToolTile key={tool.id} tool={tool} />
          ))}
          {unavailable.map(tool => (
            <UnavailableTile key={tool.id} tool={tool} />
          ))}
        </TileGrid>
        {shown.length === 0 && (
          <Card variant="list">
            <InlineState
              icon="view-grid-plus-outline"
              title={t('home.allHidden')}
              message={t('home.allHiddenMessage')}
            >
              <Button label={t('home.chooseTools')} onPress={openEditTools} />
            </InlineState>
          </Card>
        )}
      </ScrollView>
      <View style={[styles.bottomEdge, { height: bottomPadding + spacing.md }]}>
        <Fade edge="bottom" />
      </View>
      <RecordingStrips />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm - 2,
  },
  title: { flex: 1, marginLeft: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  bottomEdge: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  section: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
