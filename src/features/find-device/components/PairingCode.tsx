import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, spacing } from '../../../shared/constants/theme';
import type { CodeActions } from '../hooks/useCodeActions';
import { useDeviceLog, useUploadStatus } from '../hooks/useDeviceLog';
import { CodeText } from './CodeText';

const NOTE_KEYS = {
  waiting: 'findDevice.code.pending',
  requesting: 'findDevice.code.requesting',
  valid: 'findDevice.code.warning',
  unknown: 'findDevice.code.invalid',
} as const;

function useCodeState(code: string | null): keyof typeof NOTE_KEYS {
  const uploadStatus = useUploadStatus();
  if (code === null) {
    return uploadStatus === 'waiting' ? 'waiting' : 'requesting';
  }
  return uploadStatus === 'unknownCode' ? 'unknown' : 'valid';
}

export function PairingCode({ actions }: { actions: CodeActions }) {
  const { t } = useTranslation();
  const code = useDeviceLog(log => (actions.isRenewing ? null : log.code));
  const state = useCodeState(code);
  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <View style={styles.code}>
          <AppText variant="overline" color={colors.textMuted}>
            {t('findDevice.code.label')}
          </AppText>
          {code === null ? (
            <CodePlaceholder />
          ) : (
            <CodeText code={code} size={30} isValid={state === 'valid'} />
          )}
        </View>
        {code !== null && state === 'valid' && (
          <>
            <IconButton
              icon="content-copy"
              color={colors.accent}
              label={t('findDevice.code.copy')}
              onPress={() => actions.copyCode(code)}
            />
            <IconButton
              icon="share-variant"
              color={colors.accent}
              label={t('findDevice.code.share')}
              onPress={() => actions.shareCode(code)}
            />
            <IconButton
              icon="dots-vertical"
              color={colors.textSecondary}
              label={t('findDevice.code.options')}
              onPress={() => actions.setSheet('options')}
            />
          </>
        )}
      </View>
      <AppText variant="detail" color={colors.textSecondary} aria-live="polite">
        {t(NOTE_KEYS[state])}
      </AppText>
    </View>
  );
}

function CodePlaceholder() {
  return (
    <View style={styles.placeholder}>
      <View style={styles.placeholderGroup} />
      <View style={styles.placeholderGroup} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  code: { flex: 1, gap: 2 },
  placeholder: { height: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  placeholderGroup: { width: 72, height: 24, borderRadius: 6, backgroundColor: colors.border },
});
