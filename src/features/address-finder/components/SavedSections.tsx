import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Card';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import type { SavedDestinations } from '../hooks/useSavedDestinations';
import type { Destination } from '../store';
import { getDestinationKey } from '../utils/destinations';
import { DestinationRow } from './DestinationRow';

type SharedProps = { hasDivider: boolean; onSelect(destination: Destination): void };

type SectionProps = SharedProps & {
  title: string;
  icon: IconName;
  tint: string;
  destinations: Destination[];
  action?: ReactNode;
};

function Section({ title, icon, tint, destinations, action, hasDivider, onSelect }: SectionProps) {
  if (destinations.length === 0) {
    return null;
  }
  return (
    <View>
      {hasDivider && <Divider />}
      <SectionHeader title={title} trailing={action} style={styles.header} />
      {destinations.map((destination, index) => (
        <DestinationRow
          key={getDestinationKey(destination)}
          destination={destination}
          badge={icon}
          tint={tint}
          hasDivider={index > 0}
          onPress={onSelect}
        />
      ))}
    </View>
  );
}

export function SavedSections({
  recents,
  places,
  hasDivider,
  onSelect,
  onClearRecents,
}: SavedDestinations & SharedProps & { onClearRecents?(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Section
        title={t('addressFinder.recent')}
        icon="history"
        tint={colors.textSecondary}
        destinations={recents}
        action={
          onClearRecents && (
            <TextButton
              label={t('common.clear')}
              accessibilityLabel={t('addressFinder.clearRecent')}
              onPress={onClearRecents}
            />
          )
        }
        hasDivider={hasDivider}
        onSelect={onSelect}
      />
      <Section
        title={t('addressFinder.savedPlaces')}
        icon="star"
        tint={colors.accent}
        destinations={places}
        hasDivider={hasDivider || recents.length > 0}
        onSelect={onSelect}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
