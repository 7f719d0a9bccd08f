import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import { Button } from '../../../shared/components/Button';
import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { colors, spacing } from '../../../shared/constants/theme';
import { useLoadStatus } from '../../../shared/hooks/useLoadStatus';
import type { ScreenProps } from '../../../shared/types/navigation';
import { ShapeCard } from '../components/ShapeCard';
import { ShapeNameSheet } from '../components/ShapeNameSheet';
import { deleteShape, hasUnsavedChanges } from '../shapeActions';
import { type AreaShape, getMeasureStores } from '../store';

export function AreaShapesScreen({ navigation }: ScreenProps<'AreaShapes'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { shapes, areaDraft } = getMeasureStores(runtime);
  const items = useStore(shapes, state => state.items);
  const { status, reload } = useLoadStatus(shapes);
  const hasUnsavedDraft = useStore(areaDraft, draft => hasUnsavedChanges(draft, items));
  const newestFirst = useMemo(
    () => [...items].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [items],
  );
  const [menuShape, setMenuShape] = useState<AreaShape | null>(null);
  const [renamedShape, setRenamedShape] = useState<AreaShape | null>(null);

  function startNewShape(): void {
    areaDraft.reset({ points: [], savedId: null });
    navigation.popTo('Area');
  }

  const footer = hasUnsavedDraft ? (
    <Button
      icon="vector-square-edit"
      label={t('distanceArea.shapes.continue')}
      onPress={() => navigation.popTo('Area')}
    />
  ) : (
    <Button icon="plus" label={t('distanceArea.shapes.new')} onPress={startNewShape} />
  );

  if (status === 'failed') {
    return (
      <Screen
        title={t('distanceArea.shapes.title')}
        footer={<Button icon="refresh" label={t('common.retry')} onPress={reload} />}
      >
        <FullState
          icon="database-alert-outline"
          color={colors.warning}
          title={t('distanceArea.shapes.loadFailedTitle')}
          message={t('distanceArea.shapes.loadFailedMessage')}
        />
      </Screen>
    );
  }

  if (items.length === 0) {
    return (
      <Screen title={t('distanceArea.shapes.title')} footer={footer}>
        <FullState
          icon="vector-polygon"
          color={colors.tintMeasure}
          title={t('distanceArea.shapes.emptyTitle')}
          message={t('distanceArea.shapes.emptyMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('distanceArea.shapes.title')} footer={footer} isScrollable={false}>
      <FlatList
        data={newestFirst}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ShapeCard
            shape={item}
            onOpen={() => navigation.popTo('Area', { shapeId: item.id })}
            onOpenMenu={() => setMenuShape(item)}
          />
        )}
      />
      {menuShape && (
        <ActionSheet
          title={menuShape.name}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.rename'),
              onPress: () => setRenamedShape(menuShape),
            },
            {
              icon: 'trash-can-outline',
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => deleteShape(runtime, menuShape),
            },
          ]}
          onClose={() => setMenuShape(null)}
        />
      )}
      {renamedShape && (
        <ShapeNameSheet
          title={t('distanceArea.shapes.rename')}
          initialName={renamedShape.name}
          onSubmit={name => shapes.put({ ...renamedShape, name })}
          onClose={() => setRenamedShape(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
