import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiErrorKind } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { FullState } from '../../../shared/components/FullState';
import { MapButton } from '../../../shared/components/IconButton';
import { InlineState } from '../../../shared/components/InlineState';
import { Screen } from '../../../shared/components/Screen';
import { colors, type Tone } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { useRememberedDevices } from '../hooks/useDeviceLog';
import { type ConnectionStatus, useRemoteLog } from '../hooks/useRemoteLog';
import { formatCode } from '../utils/pairingCode';
import { RenameDeviceSheet } from './DeviceOptions';
import { FixLogView } from './FixLogView';

const CONNECTION_TONES: Record<ConnectionStatus, Tone> = {
  connecting: 'neutral',
  live: 'success',
  reconnecting: 'warning',
  offline: 'warning',
};

const FAILURES = {
  notFound: {
    icon: 'key-remove',
    titleKey: 'findDevice.lookup.notFound',
    messageKey: 'findDevice.log.notFoundMessage',
  },
  throttled: {
    icon: 'timer-sand',
    titleKey: 'findDevice.log.throttledTitle',
    messageKey: 'findDevice.log.throttledMessage',
  },
  other: {
    icon: 'cloud-off-outline',
    titleKey: 'findDevice.status.waiting',
    messageKey: 'findDevice.log.unreachableMessage',
  },
} as const;

function FailureScreen({
  title,
  errorKind,
  onRetry,
}: {
  title: string;
  errorKind: ApiErrorKind;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, titleKey, messageKey } =
    FAILURES[errorKind === 'notFound' || errorKind === 'throttled' ? errorKind : 'other'];
  return (
    <Screen
      title={title}
      footer={
        errorKind === 'notFound' ? (
          <Button
            label={t('findDevice.log.enterAnother')}
            onPress={() => navigation.popTo('FindDevice')}
          />
        ) : (
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        )
      }
    >
      <FullState icon={icon} color={colors.warning} title={t(titleKey)} message={t(messageKey)} />
    </Screen>
  );
}

export function RemoteLogView({ code }: { code: string }) {
  const { t } = useTranslation();
  const { fixes, errorKind, connection, reload } = useRemoteLog(code);
  const device = useRememberedDevices().find(({ id }) => id === code);
  const [isRenaming, setIsRenaming] = useState(false);
  const title = device?.name ?? formatCode(code);
  const chipProps = {
    label: t(`findDevice.log.${connection}`),
    tone: CONNECTION_TONES[connection],
  };

  if (fixes === null) {
    return errorKind ? (
      <FailureScreen title={title} errorKind={errorKind} onRetry={reload} />
    ) : (
      <Screen title={title}>
        <InlineState title={t('findDevice.log.loading')} />
      </Screen>
    );
  }
  const [latestFix] = fixes;
  if (!latestFix) {
    return (
      <Screen title={title} headerTrailing={<Chip {...chipProps} style={HEADER_CHIP_STYLE} />}>
        <FullState
          icon="cellphone-marker"
          color={colors.tintSafety}
          title={t('findDevice.log.emptyTitle')}
          message={t('findDevice.log.emptyOther')}
        />
      </Screen>
    );
  }
  return (
    <>
      <FixLogView
        title={title}
        fixes={fixes}
        latestFix={latestFix}
        chip={<Chip {...chipProps} />}
        button={
          device && (
            <MapButton
              icon="pencil-outline"
              label={t('common.rename')}
              onPress={() => setIsRenaming(true)}
            />
          )
        }
      />
      {device && isRenaming && (
        <RenameDeviceSheet device={device} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
