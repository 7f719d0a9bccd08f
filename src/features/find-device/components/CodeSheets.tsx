import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '../../../shared/components/ActionSheet';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { colors, spacing } from '../../../shared/constants/theme';
import type { CodeActions } from '../hooks/useCodeActions';
import { useDeviceLog } from '../hooks/useDeviceLog';
import { CodeText } from './CodeText';
import { MailCodeSheet } from './MailCodeSheet';

function SaveCodeSheet({ code, actions }: { code: string; actions: CodeActions }) {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t('findDevice.code.saveTitle')} onClose={() => actions.setSheet(null)}>
      <AppText color={colors.textSecondary}>{t('findDevice.code.saveMessage')}</AppText>
      <Card variant="inset" style={styles.code}>
        <CodeText code={code} size={44} />
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('findDevice.code.warning')}
        </AppText>
      </Card>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('common.copy')}
          onPress={() => actions.copyCode(code)}
        />
        <Button
          variant="secondary"
          icon="share-variant"
          label={t('common.share')}
          onPress={() => actions.shareCode(code)}
        />
      </ButtonRow>
      <Button
        icon="email-outline"
        label={t('findDevice.code.mail')}
        onPress={() => actions.setSheet('mail')}
      />
    </ModalSheet>
  );
}

export function CodeSheets({ actions }: { actions: CodeActions }) {
  const { t } = useTranslation();
  const { code, codeStatus, isEnabled } = useDeviceLog(log => log);
  const closeSheet = (): void => actions.setSheet(null);
  if (code === null) {
    return null;
  }
  switch (actions.sheet) {
    case 'save':
      return isEnabled && codeStatus === 'unsaved' ? (
        <SaveCodeSheet code={code} actions={actions} />
      ) : null;
    case 'mail':
      return (
        <MailCodeSheet onSend={address => actions.mailCode(code, address)} onClose={closeSheet} />
      );
    case 'options':
      return (
        <ActionSheet
          title={t('findDevice.code.label')}
          onClose={closeSheet}
          actions={[
            {
              icon: 'email-outline',
              label: t('findDevice.code.mail'),
              detail: t('findDevice.code.mailDetail'),
              onPress: () => actions.setSheet('mail'),
            },
            {
              icon: 'key-change',
              label: t('findDevice.code.new'),
              detail: t('findDevice.code.newDetail'),
              isDestructive: true,
              onPress: actions.renewCode,
            },
          ]}
        />
      );
    case null:
      return null;
  }
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: spacing.xs } });
