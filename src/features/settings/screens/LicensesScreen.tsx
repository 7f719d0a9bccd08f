import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import { Section } from '../components/Section';
import PACKAGES from '../data/licenses.json';

const CREDIT_SECTIONS = [
  {
    section: 'data',
    credits: [
      { id: 'openStreetMap', icon: 'map-marker-outline', tint: colors.accent },
      { id: 'geoNames', icon: 'city-variant-outline', tint: colors.accent },
      { id: 'googleMaps', icon: 'map-outline', tint: colors.accent },
      { id: 'openMeteo', icon: 'weather-partly-cloudy', tint: colors.tintSky },
      { id: 'cams', icon: 'weather-windy', tint: colors.tintSky },
      { id: 'magneticModel', icon: 'compass-outline', tint: colors.tintOutdoor },
      { id: 'geoid', icon: 'earth', tint: colors.tintOutdoor },
    ],
  },
  {
    section: 'design',
    credits: [
      { id: 'inter', icon: 'format-font', tint: colors.tintMeasure },
      { id: 'barlow', icon: 'numeric', tint: colors.tintMeasure },
      { id: 'icons', icon: 'shape-outline', tint: colors.tintMeasure },
    ],
  },
] as const;

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof PACKAGES)[number] | null>(null);
  return (
    <Screen title={t('settings.licenses.title')}>
      {CREDIT_SECTIONS.map(({ section, credits }) => (
        <Section key={section} title={t(`settings.licenses.${section}`)}>
          {credits.map(({ id, icon, tint }, index) => (
            <ListRow
              key={id}
              icon={icon}
              tint={tint}
              title={t(`settings.licenses.credits.${id}.name`)}
              subtitle={t(`settings.licenses.credits.${id}.detail`)}
              hasDivider={index > 0}
              isMultiline
            />
          ))}
        </Section>
      ))}
      <Section title={t('settings.licenses.software', { count: PACKAGES.length })}>
        {PACKAGES.map((entry, index) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            subtitle={`${entry.version} · ${entry.license}`}
            hasDivider={index > 0}
            hasChevron
            isMultiline
            onPress={() => setSelected(entry)}
          />
        ))}
      </Section>
      {selected && (
        <ModalSheet title={selected.name} onClose={() => setSelected(null)}>
          <AppText variant="detail" color={colors.textSecondary}>
            {selected.text || t('settings.licenses.noText', { license: selected.license })}
          </AppText>
        </ModalSheet>
      )}
    </Screen>
  );
}
