import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import { TextButton } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { TextField } from '../../../shared/components/TextField';
import { colors, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { IconName } from '../../../shared/types/icon';
import type { Place } from '../../../store/placesStore';
import { useSortOrigin } from '../hooks/useSortOrigin';
import { filterPlaces } from '../utils/filterPlaces';
import { type PlaceOrder, sortPlaces } from '../utils/sortPlaces';
import { PlaceRow } from './PlaceRow';

const ORDERS: { order: PlaceOrder; icon: IconName }[] = [
  { order: 'distance', icon: 'map-marker-distance' },
  { order: 'name', icon: 'sort-alphabetical-ascending' },
  { order: 'newest', icon: 'clock-outline' },
];

type Props = {
  places: Place[];
  /** Memoise it, or every visible row re-renders with the screen. */
  onSelect(place: Place): void;
  banner?: ReactNode;
};

export function PlaceList({ places, onSelect, banner }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const bottomPadding = useBottomPadding();
  const origin = useSortOrigin();
  const [text, setText] = useState('');
  const [chosenOrder, setChosenOrder] = useState<PlaceOrder>('distance');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const query = useDeferredValue(text.trim());

  const order = chosenOrder === 'distance' && origin === null ? 'name' : chosenOrder;
  const sortedPlaces = useMemo(() => sortPlaces(places, order, origin), [order, origin, places]);
  const visiblePlaces = useMemo(() => filterPlaces(sortedPlaces, query), [query, sortedPlaces]);
  const count = visiblePlaces.length;
  const orderLabel = t(`places.order.${order}`);

  const renderRow: ListRenderItem<Place> = useCallback(
    ({ item, index }) => (
      <PlaceRow
        place={item}
        isFirst={index === 0}
        isLast={index === count - 1}
        onPress={onSelect}
      />
    ),
    [count, onSelect],
  );

  return (
    <>
      <View style={styles.filter}>
        <TextField
          label={t('places.filter')}
          isLabelHidden
          icon="magnify"
          placeholder={t('places.filter')}
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          trailing={
            text !== '' && (
              <View style={styles.clear}>
                <IconButton
                  icon="close-circle"
                  color={colors.textMuted}
                  label={t('common.clear')}
                  onPress={() => setText('')}
                />
              </View>
            )
          }
        />
      </View>
      <FlatList
        data={visiblePlaces}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottomPadding }]}
        ListHeaderComponent={
          <>
            {banner}
            {count > 0 && (
              <SectionHeader
                style={styles.header}
                title={t('places.count', { count, formattedCount: formatNumber(count) })}
                trailing={
                  <TextButton
                    label={orderLabel}
                    accessibilityLabel={t('places.order.change', { order: orderLabel })}
                    onPress={() => setIsChoosingOrder(true)}
                  />
                }
              />
            )}
          </>
        }
        ListEmptyComponent={
          <InlineState
            icon="magnify-close"
            title={t('places.noMatches')}
            message={t('places.noMatchesMessage', { query })}
          />
        }
      />
      {isChoosingOrder && (
        <ActionSheet
          title={t('places.order.title')}
          actions={ORDERS.filter(option => origin || option.order !== 'distance').map(option => ({
            icon: option.icon,
            label: t(`places.order.${option.order}`),
            isSelected: option.order === order,
            onPress: () => setChosenOrder(option.order),
          }))}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  clear: { marginRight: -spacing.md },
  list: { paddingHorizontal: spacing.lg },
  header: { paddingHorizontal: spacing.xs },
});
