import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import type { WeatherCache } from '../../../shared/services/weatherSource';

/** The providers' licences ask for a link beside their data. */
export function Attributions({ attributions }: Pick<WeatherCache, 'attributions'>) {
  const { t } = useTranslation();
  const { toasts } = useRuntime().stores;
  const openLink = (url: string): Promise<unknown> =>
    Linking.openURL(url).catch(() =>
      toasts.show({ message: t('weather.linkFailed'), tone: 'danger' }),
    );
  return (
    <View style={styles.row}>
      {attributions.map(({ text, url }) => (
        <Touchable key={url} role="link" onPress={() => openLink(url)} style={styles.link}>
          <AppText variant="small" color={colors.textMuted} isCentered>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
