import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import type { PermissionStatus } from '../../../shared/services/permissions';

type CameraPermission = { status: PermissionStatus | null; requestAccess(): void };

/** Asks when the screen opens, and checks again when the user returns from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestAccess = useCallback(() => {
    permissions.request('camera').then(setStatus);
  }, [permissions]);

  useEffect(requestAccess, [requestAccess]);
  useActiveEffect(
    useCallback(() => {
      // Android reports `blocked` only in the answer to a request, so a check must not replace it.
      permissions.check('camera').then(checked => checked === 'granted' && setStatus(checked));
    }, [permissions]),
  );
  return { status, requestAccess };
}
