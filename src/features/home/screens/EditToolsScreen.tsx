import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Tool } from '../../../core/runtime/featureModule';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { moveTool, setToolVisibility } from '../../../core/tools/toolLayout';
import { useToolLayout } from '../../../core/tools/useToolLayout';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Toggle } from '../../../shared/components/Toggle';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { ScreenProps } from '../../../shared/types/navigation';
import { HiddenTile } from '../components/HiddenTile';
import { SortableTile } from '../components/SortableTile';
import { TileGrid } from '../components/TileGrid';
import { COLUMN_COUNT } from '../components/tileStyles';
import { UnavailableTile } from '../components/UnavailableTile';
import { resetToolConfigs, updateToolConfigs } from '../toolActions';

/**
 * Each change is saved at once. Open no screen above this one: with gesture-handler 2 on iOS,
 * a sortable item can stick after its screen has been detached.
 */
export function EditToolsScreen({ navigation }: ScreenProps<'EditTools'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { banners, shown, hidden, unavailable } = useToolLayout();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomPadding();
  const hiddenCount = hidden.length + unavailable.length;
  const vibrateTick = (): void => runtime.services.vibration.vibrate('tick');

  function saveVisibility(tool: Tool, isVisible: boolean): void {
    updateToolConfigs(runtime, configs => setToolVisibility(configs, tool.id, isVisible));
  }

  function saveMove(toolId: string, toIndex: number): void {
    const target = shown[toIndex];
    if (target) {
      vibrateTick();
      updateToolConfigs(runtime, configs => moveTool(configs, toolId, target.id));
    }
  }

  return (
    <Screen
      title={t('home.edit.title')}
      headerTrailing={
        <Button label={t('common.done')} onPress={navigation.goBack} style={styles.done} />
      }
      isScrollable={false}
    >
      <Animated.ScrollView
        ref={scrollView}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <SectionHeader
          style={styles.inset}
          title={t('home.edit.shown', { count: shown.length })}
          trailing={
            <AppText variant="small" color={colors.textMuted}>
              {t('home.edit.dragHint')}
            </AppText>
          }
        />
        {shown.length === 0 ? (
          <AppText variant="detail" color={colors.textSecondary} style={styles.inset}>
            {t('home.edit.noneShown')}
          </AppText>
        ) : (
          <Sortable.Grid
            data={shown}
            columns={COLUMN_COUNT}
            columnGap={spacing.sm}
            rowGap={spacing.sm}
            customHandle
            scrollableRef={scrollView}
            activeItemScale={1.05}
            inactiveItemOpacity={1}
            showDropIndicator
            dropIndicatorStyle={styles.dropIndicator}
            renderItem={({ item, index }) => (
              <SortableTile
                tool={item}
                index={index}
                count={shown.length}
                onMove={toIndex => saveMove(item.id, toIndex)}
                onHide={() => saveVisibility(item, false)}
              />
            )}
            onDragStart={vibrateTick}
            onDragEnd={({ key, toIndex }) => saveMove(key, toIndex)}
          />
        )}
        {hiddenCount > 0 && (
          <>
            <SectionHeader
              style={styles.section}
              title={t('home.edit.hidden', { count: hiddenCount })}
            />
            <TileGrid>
              {hidden.map(tool => (
                <HiddenTile key={tool.id} tool={tool} onShow={() => saveVisibility(tool, true)} />
              ))}
              {unavailable.map(tool => (
                <UnavailableTile key={tool.id} tool={tool} />
              ))}
            </TileGrid>
            <AppText variant="detail" color={colors.textSecondary} style={styles.inset}>
              {t('home.edit.keepsData')}
            </AppText>
          </>
        )}
        <SectionHeader style={styles.section} title={t('home.edit.banners')} />
        <Card variant="list">
          {banners.map(({ tool, isVisible }, index) => (
            <ListRow
              key={tool.id}
              icon={tool.icon}
              tint={tool.tint}
              title={t(tool.nameKey)}
              hasDivider={index > 0}
              action={
                <Toggle
                  label={t('home.edit.show', { name: t(tool.nameKey) })}
                  isOn={isVisible}
                  onChange={isOn => saveVisibility(tool, isOn)}
                />
              }
            />
          ))}
        </Card>
        <View style={styles.reset}>
          <Button
            variant="secondary"
            icon="restore"
            label={t('home.edit.reset')}
            onPress={() => resetToolConfigs(runtime)}
          />
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  done: { minHeight: sizes.touchTarget, marginRight: spacing.sm + 2, paddingHorizontal: 20 },
  scrollView: { marginTop: spacing.sm },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  inset: { paddingHorizontal: spacing.xs },
  section: { marginTop: spacing.lg, paddingHorizontal: spacing.xs },
  dropIndicator: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.55),
    backgroundColor: applyOpacity(colors.accent, 0.08),
  },
  reset: { flexGrow: 1, justifyContent: 'flex-end', marginTop: spacing.lg },
});
