import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Screen } from '../../../shared/components/Screen';
import { Touchable } from '../../../shared/components/Touchable';
import type { ScreenProps } from '../../../shared/types/navigation';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      {useRuntime().tools.map(({ id, nameKey, route, Tile }) => (
        <Touchable key={id} onPress={() => navigation.navigate(route)}>
          <Tile />
          <AppText variant="detail">{t(nameKey)}</AppText>
        </Touchable>
      ))}
    </Screen>
  );
}
