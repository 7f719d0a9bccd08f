import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from '../../shared/hooks/useAppNavigation';
import { useRuntime } from './RuntimeContext';
import { confirmDestructiveAction } from './userActions';

type Prompt = { title: string; message: string; confirmLabel: string };

/** Asks before leaving the screen while `hasChanges`. After the returned function is called, it no longer asks. */
export function useDiscardConfirmation(hasChanges: boolean, prompt: Prompt): () => void {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDestructiveAction(runtime, prompt))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
