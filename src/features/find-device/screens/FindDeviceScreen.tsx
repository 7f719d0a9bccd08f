import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { StepList } from '../../../shared/components/StepList';
import { CodeSheets } from '../components/CodeSheets';
import { DeviceLookup } from '../components/DeviceLookup';
import { LoggingBanners } from '../components/LoggingBanners';
import { LoggingCard } from '../components/LoggingCard';
import { RecentFixesCard } from '../components/RecentFixesCard';
import { RememberedDevices } from '../components/RememberedDevices';
import { Section } from '../components/Section';
import { UploadChip } from '../components/UploadChip';
import { getDeviceLogSync } from '../controllers/DeviceLogSync';
import { useCodeActions } from '../hooks/useCodeActions';
import { useDeviceLog } from '../hooks/useDeviceLog';

export function FindDeviceScreen() {
  const { t } = useTranslation();
  const server = getDeviceLogSync(useRuntime());
  const actions = useCodeActions();
  const hasLog = useDeviceLog(log => log.isEnabled || log.fixes.length > 0);
  useActiveEffect(
    useCallback(() => {
      server.sync();
      server.checkCode();
    }, [server]),
  );

  return (
    <Screen title={t('findDevice.title')} headerTrailing={<UploadChip style={HEADER_CHIP_STYLE} />}>
      <LoggingBanners actions={actions} />
      <LoggingCard actions={actions} />
      {hasLog ? (
        <RecentFixesCard />
      ) : (
        <Section title={t('findDevice.intro.title')}>
          <StepList
            steps={[
              t('findDevice.intro.switchOn'),
              t('findDevice.intro.save'),
              t('findDevice.intro.view'),
            ]}
          />
        </Section>
      )}
      <DeviceLookup />
      <RememberedDevices />
      <CodeSheets actions={actions} />
    </Screen>
  );
}
