import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { getApiErrorKind } from '../../../shared/api/apiError';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/TextField';
import { colors, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { createRemoteLogQuery } from '../api/remoteLogQuery';
import { getDeviceLogStore, getRememberedDevices } from '../store';
import { typedCodeSchema } from '../utils/pairingCode';
import { Section } from './Section';

const resolver = zodResolver(z.object({ code: typedCodeSchema }));

export function DeviceLookup() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState, setError, reset } = useForm({
    resolver,
    defaultValues: { code: '' },
  });

  async function rememberDevice(code: string): Promise<void> {
    const devices = getRememberedDevices(runtime);
    const isOwnCode = code === getDeviceLogStore(runtime).getState().code;
    if (!isOwnCode && !devices.getState().items.some(device => device.id === code)) {
      await devices.put({
        id: code,
        name: t('findDevice.devices.defaultName', { prefix: code.slice(0, 4) }),
      });
    }
  }

  const submit = handleSubmit(async ({ code }) => {
    try {
      await runtime.queryClient.fetchQuery(
        createRemoteLogQuery(runtime.services.deviceLogApi, code),
      );
    } catch (error) {
      const kind = getApiErrorKind(error);
      const reason = kind === 'notFound' || kind === 'throttled' ? kind : 'failed';
      setError('code', { message: t(`findDevice.lookup.${reason}`) });
      return;
    }
    await rememberDevice(code);
    Keyboard.dismiss();
    reset();
    navigation.navigate('DeviceLog', { code });
  });

  return (
    <Section title={t('findDevice.lookup.title')}>
      <View style={styles.row}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="code"
            label={t('findDevice.lookup.label')}
            isLabelHidden
            placeholder={t('findDevice.lookup.placeholder')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => submit()}
          />
        </View>
        <Button
          variant="secondary"
          label={t('findDevice.lookup.view')}
          isBusy={formState.isSubmitting}
          onPress={submit}
          style={styles.button}
        />
      </View>
      {!formState.errors.code && (
        <AppText variant="detail" color={colors.textSecondary} style={styles.inset}>
          {t('findDevice.lookup.hint')}
        </AppText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  button: { minWidth: 80 },
});
