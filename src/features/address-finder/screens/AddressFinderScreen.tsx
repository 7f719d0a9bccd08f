import { useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocationUpdates } from '../../../core/location/useLocation';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Fade } from '../../../shared/components/Fade';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import type { MapHandle, MapLayer } from '../../../shared/services/map';
import type { ScreenProps } from '../../../shared/types/navigation';
import { FinderMap } from '../components/FinderMap';
import { SearchPanel } from '../components/SearchPanel';
import { SearchPill } from '../components/SearchPill';
import { SelectionSheet } from '../components/SelectionSheet';
import { useAddressSearch } from '../hooks/useAddressSearch';
import { useDestinationCamera } from '../hooks/useDestinationCamera';
import { useSavedDestinations } from '../hooks/useSavedDestinations';
import { addRecent, type Destination, getRecentSearches } from '../store';
import { classifyQuery } from '../utils/classifyQuery';
import { createPointDestination, listResultDestinations } from '../utils/destinations';

export function AddressFinderScreen({ navigation }: ScreenProps<'AddressFinder'>) {
  const runtime = useRuntime();
  const map = useRef<MapHandle>(null);
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<Destination | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(true);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [panelSize, handlePanelLayout] = useElementSize();

  const query = useMemo(() => classifyQuery(text), [text]);
  const { outcome, searchNow } = useAddressSearch(query.kind === 'text' ? query.text : null);
  const saved = useSavedDestinations(text);
  const response = 'response' in outcome ? outcome.response : null;
  const pastedPosition = query.kind === 'coordinates' ? query.position : null;
  const results = useMemo(
    () =>
      pastedPosition ? [createPointDestination(pastedPosition)] : listResultDestinations(response),
    [pastedPosition, response],
  );

  const pillTop = useSafeAreaInsets().top + spacing.xs;
  const pillBottom = pillTop + sizes.searchPill + spacing.sm;
  const bottomPadding = useBottomPadding();
  const showsPanel = isPanelOpen && !selection;
  const padding = {
    top: pillBottom + (showsPanel ? panelSize.height : 0),
    right: sizes.touchTarget + spacing.sm,
    bottom: selection ? sheetHeight : bottomPadding,
  };

  useLocationUpdates();
  const { stopFollowing, locateButton } = useFollowPosition(map);
  const framedDestinations = useMemo(
    () => (selection ? [selection] : results),
    [results, selection],
  );
  useDestinationCamera(map, framedDestinations, stopFollowing);

  function openPanel(): void {
    setSelection(null);
    setIsPanelOpen(true);
  }

  function closePanel(): void {
    input.current?.blur();
    setIsPanelOpen(false);
  }

  function handleMapGesture(): void {
    input.current?.blur();
    stopFollowing();
  }

  function changeText(newText: string): void {
    setText(newText);
    openPanel();
  }

  function showDestination(destination: Destination): void {
    input.current?.blur();
    setSelection(destination);
  }

  function chooseDestination(destination: Destination): void {
    showDestination(destination);
    if (destination.kind !== 'place') {
      getRecentSearches(runtime).update(({ recents }) => ({
        recents: addRecent(recents, destination),
      }));
    }
  }

  const closeSelection = (): void => setSelection(null);
  useBackHandler(selection !== null, closeSelection);

  return (
    <View style={styles.screen}>
      <FinderMap
        ref={map}
        layer={layer}
        padding={padding}
        results={results}
        places={saved.places}
        selection={selection}
        onSelect={chooseDestination}
        onPress={closePanel}
        onLongPress={position => showDestination(createPointDestination(position))}
        onGesture={handleMapGesture}
      />
      <Fade edge="top" opacity={0.9} style={{ height: pillBottom }} />
      <View
        style={[
          styles.buttons,
          selection ? { top: pillBottom + spacing.xs } : { bottom: bottomPadding },
        ]}
      >
        <MapLayerButton layer={layer} onChange={setLayer} />
        {locateButton}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={[styles.column, { paddingTop: pillTop }]}>
          <SearchPill
            ref={input}
            text={selection?.name ?? text}
            isBusy={outcome.status === 'loading' && !selection}
            onChangeText={changeText}
            onClear={() => {
              changeText('');
              input.current?.focus();
            }}
            onFocus={openPanel}
            onSubmit={
              pastedPosition
                ? () => chooseDestination(createPointDestination(pastedPosition))
                : searchNow
            }
            onBack={selection ? closeSelection : navigation.goBack}
          />
          {showsPanel && (
            <SearchPanel
              query={query}
              outcome={outcome}
              results={results}
              saved={saved}
              onSelect={chooseDestination}
              onRetry={searchNow}
              onLayout={handlePanelLayout}
            />
          )}
        </View>
      </KeyboardAvoidingView>
      {selection && (
        <SelectionSheet
          destination={selection}
          onHeightChange={setSheetHeight}
          onClose={closeSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  buttons: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  column: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
