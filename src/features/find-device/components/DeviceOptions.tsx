import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { ActionSheet } from '../../../shared/components/ActionSheet';
import { IconButton } from '../../../shared/components/IconButton';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import { colors } from '../../../shared/constants/theme';
import { nameSchema } from '../../../shared/utils/schemas';
import { getRememberedDevices, type RememberedDevice } from '../store';

export function RenameDeviceSheet({
  device,
  onClose,
}: {
  device: RememberedDevice;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const devices = getRememberedDevices(useRuntime());
  return (
    <PromptSheet
      title={t('findDevice.devices.renameTitle')}
      field={{ label: t('common.name'), selectTextOnFocus: true }}
      initialText={device.name}
      schema={nameSchema}
      onSubmit={name => devices.put({ ...device, name })}
      onClose={onClose}
    />
  );
}

/** The menu button of a remembered device, with its sheets. */
export function DeviceOptions({ device }: { device: RememberedDevice }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const devices = getRememberedDevices(runtime);
  const [sheet, setSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function forgetDevice(): Promise<void> {
    if (await devices.remove(device.id)) {
      runtime.stores.toasts.show({
        message: t('findDevice.devices.forgotten', { name: device.name }),
        action: { label: t('common.undo'), onPress: () => devices.put(device) },
      });
    }
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        color={colors.textSecondary}
        label={t('findDevice.devices.options', { name: device.name })}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <ActionSheet
          title={device.name}
          onClose={closeSheet}
          actions={[
            {
              icon: 'pencil-outline',
              label: t('common.rename'),
              onPress: () => setSheet('rename'),
            },
            {
              icon: 'cellphone-remove',
              label: t('findDevice.devices.forget'),
              detail: t('findDevice.devices.forgetDetail'),
              isDestructive: true,
              onPress: forgetDevice,
            },
          ]}
        />
      )}
      {sheet === 'rename' && <RenameDeviceSheet device={device} onClose={closeSheet} />}
    </>
  );
}
