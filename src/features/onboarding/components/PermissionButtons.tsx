import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';

type Props = { permission: 'location' | 'backgroundLocation'; label: string; onNext(): void };

/** Onboarding continues whatever the user answers. */
export function PermissionButtons({ permission, label, onNext }: Props) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission(): Promise<void> {
    setIsRequesting(true);
    try {
      await location.requestPermission(permission);
    } finally {
      onNext();
    }
  }

  return (
    <>
      <Button label={label} isBusy={isRequesting} onPress={requestPermission} />
      <Button variant="plain" label={t('onboarding.notNow')} onPress={onNext} />
    </>
  );
}
