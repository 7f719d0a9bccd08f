import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { confirmDestructiveAction } from '../../../core/runtime/userActions';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';

/** Asks before leaving the screen while `hasChanges`. The returned function goes back without asking. */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await confirmDestructiveAction(runtime, {
        title: t('places.form.discardTitle'),
        message: t('places.form.discardMessage'),
        confirmLabel: t('places.form.discard'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    if (!isSaved.current) {
      isSaved.current = true;
      navigation.goBack();
    }
  };
}
