import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useIsOnline, useRuntime } from '../../../core/runtime/RuntimeContext';
import { useActiveEffect } from '../../../core/runtime/useActiveEffect';
import { type ApiErrorKind, getApiErrorKind } from '../../../shared/api/apiError';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import { keepStreamOpen } from '../api/keepStreamOpen';
import { createRemoteLogQuery } from '../api/remoteLogQuery';
import { mergeFixes } from '../utils/deviceFixes';

/** A stream can die without closing, and a first request can fail, so the log is also polled. */
const POLL_INTERVAL_MILLIS = 30_000;

export type ConnectionStatus = 'connecting' | 'live' | 'reconnecting' | 'offline';

export type RemoteLog = {
  /** Null until the log has loaded, and once its code is no longer valid. */
  fixes: DeviceFix[] | null;
  errorKind: ApiErrorKind | null;
  connection: ConnectionStatus;
  reload(): void;
};

/** Another device's log, kept current while the screen is active. */
export function useRemoteLog(code: string): RemoteLog {
  const { services, queryClient } = useRuntime();
  const api = services.deviceLogApi;
  const isOnline = useIsOnline();
  const [streamStatus, setStreamStatus] = useState<ConnectionStatus>('connecting');
  const query = useMemo(() => createRemoteLogQuery(api, code), [api, code]);
  const { data, error, refetch } = useQuery({ ...query, enabled: false });
  const errorKind = error ? getApiErrorKind(error) : null;
  const isUnknown = errorKind === 'notFound';
  const canStream = isOnline && !isUnknown && data !== undefined;

  // Requests stop for an unknown code, because the server locks out a client after repeated failed lookups.
  useActiveEffect(
    useCallback(() => {
      if (isUnknown) {
        return undefined;
      }
      refetch();
      const timer = isOnline ? setInterval(refetch, POLL_INTERVAL_MILLIS) : undefined;
      return () => clearInterval(timer);
    }, [isOnline, isUnknown, refetch]),
  );

  useActiveEffect(
    useCallback(() => {
      if (!canStream) {
        return undefined;
      }
      // Reloading catches up after an opening, and finds an erased code after a close.
      function handleChange(status: ConnectionStatus): void {
        setStreamStatus(status);
        refetch();
      }
      setStreamStatus('connecting');
      return keepStreamOpen(api, code, {
        onOpen: () => handleChange('live'),
        onClose: () => handleChange('reconnecting'),
        onFixes: fixes =>
          queryClient.setQueryData(query.queryKey, cached => mergeFixes(fixes, cached)),
      });
    }, [api, canStream, code, query, queryClient, refetch]),
  );

  const onlineStatus = errorKind ? 'reconnecting' : streamStatus;
  return {
    fixes: isUnknown ? null : (data ?? null),
    errorKind,
    connection: isOnline ? onlineStatus : 'offline',
    reload: () => refetch(),
  };
}
