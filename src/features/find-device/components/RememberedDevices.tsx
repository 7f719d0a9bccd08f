import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useRememberedDevices } from '../hooks/useDeviceLog';
import { formatCode } from '../utils/pairingCode';
import { DeviceOptions } from './DeviceOptions';
import { Section } from './Section';

export function RememberedDevices() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const devices = [...useRememberedDevices()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  if (devices.length === 0) {
    return null;
  }
  return (
    <Section title={t('findDevice.devices.title')}>
      <Card variant="list">
        {devices.map((device, index) => (
          <ListRow
            key={device.id}
            icon="cellphone"
            tint={colors.tintSafety}
            title={device.name}
            subtitle={formatCode(device.id)}
            hasDivider={index > 0}
            action={<DeviceOptions device={device} />}
            onPress={() => navigation.navigate('DeviceLog', { code: device.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
