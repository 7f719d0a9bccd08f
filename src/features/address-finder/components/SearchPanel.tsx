import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Card, Divider } from '../../../shared/components/Card';
import { applyOpacity, colors, spacing } from '../../../shared/constants/theme';
import type { SearchOutcome } from '../hooks/useAddressSearch';
import type { SavedDestinations } from '../hooks/useSavedDestinations';
import { type Destination, getRecentSearches } from '../store';
import type { Query } from '../utils/classifyQuery';
import { selectNotice } from '../utils/selectNotice';
import { ResultList } from './ResultList';
import { SavedSections } from './SavedSections';
import { SearchNotice } from './SearchNotice';
import { SkeletonRows } from './SkeletonRows';

/** Fractions of the window's height. A result list leaves room for its pins. */
const MAX_HEIGHT_FRACTION = { results: 0.42, other: 0.62 };

type Props = {
  query: Query;
  outcome: SearchOutcome;
  results: Destination[];
  saved: SavedDestinations;
  onSelect(destination: Destination): void;
  onRetry(): void;
  onLayout(event: LayoutChangeEvent): void;
};

/** The card under the search pill. It shrinks and scrolls when the keyboard leaves less room. */
export function SearchPanel({
  query,
  outcome,
  results,
  saved,
  onSelect,
  onRetry,
  onLayout,
}: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { height } = useWindowDimensions();
  const hasResults = results.length > 0;
  const isLoading = outcome.status === 'loading';
  const response = 'response' in outcome ? outcome.response : null;
  const notice = selectNotice(query, outcome, saved.recents.length + saved.places.length > 0);
  const clearRecents = (): Promise<boolean> => getRecentSearches(runtime).update({ recents: [] });

  return (
    <Card
      variant="list"
      onLayout={onLayout}
      style={[
        styles.card,
        { maxHeight: height * MAX_HEIGHT_FRACTION[hasResults ? 'results' : 'other'] },
      ]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.scroll}
      >
        {notice && <SearchNotice name={notice} onRetry={onRetry} />}
        {hasResults && (
          <ResultList
            results={results}
            response={response}
            isLoading={isLoading}
            onSelect={onSelect}
            onRetry={onRetry}
          />
        )}
        {isLoading && !hasResults && <SkeletonRows />}
        <SavedSections
          recents={hasResults || isLoading ? [] : saved.recents}
          places={saved.places}
          hasDivider={query.kind !== 'empty'}
          onSelect={onSelect}
          onClearRecents={query.kind === 'empty' ? clearRecents : undefined}
        />
      </ScrollView>
      {hasResults && response && (
        <>
          <Divider />
          <AppText variant="small" color={colors.textMuted} style={styles.attribution}>
            {t('addressFinder.attribution', { credit: response.attribution })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    borderColor: colors.borderStrong,
    boxShadow: `0 12px 24px ${applyOpacity(colors.black, 0.45)}`,
  },
  scroll: { flexGrow: 0 },
  attribution: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
});
