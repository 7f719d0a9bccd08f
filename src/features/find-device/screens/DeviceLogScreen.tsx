import { useTranslation } from 'react-i18next';

import { FullState } from '../../../shared/components/FullState';
import { Screen } from '../../../shared/components/Screen';
import { colors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { FixLogView } from '../components/FixLogView';
import { RemoteLogView } from '../components/RemoteLogView';
import { UploadChip } from '../components/UploadChip';
import { useDeviceLog } from '../hooks/useDeviceLog';

function OwnLogView() {
  const { t } = useTranslation();
  const { fixes, isEnabled } = useDeviceLog(log => log);
  const [latestFix] = fixes;
  const title = t('findDevice.log.thisPhone');
  return latestFix ? (
    <FixLogView
      title={title}
      fixes={fixes}
      latestFix={latestFix}
      isOwnPhone
      chip={<UploadChip />}
    />
  ) : (
    <Screen title={title}>
      <FullState
        icon="cellphone-marker"
        color={colors.tintSafety}
        title={t('findDevice.log.emptyTitle')}
        message={t(isEnabled ? 'findDevice.log.emptyOwn' : 'findDevice.log.emptyOwnOff')}
      />
    </Screen>
  );
}

export function DeviceLogScreen({ route }: ScreenProps<'DeviceLog'>) {
  const code = route.params?.code;
  return code === undefined ? <OwnLogView /> : <RemoteLogView key={code} code={code} />;
}
