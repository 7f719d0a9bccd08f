import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { i18n } from '../../i18n';
import { createMemoryStore } from '../../shared/storage/createMemoryStore';
import { selectLiveFix } from '../../store/locationStore';
import { useLocation } from '../location/useLocation';
import { definePerRuntime } from '../runtime/appRuntime';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';
import { useActiveEffect } from '../runtime/useActiveEffect';
import {
  type AddressAnchor,
  isInVicinity,
  isNearAnchor,
  isTravelling,
  MAX_STREET_ACCURACY_M,
  updateAnchor,
} from './addressAnchor';
import {
  type AddressDescription,
  type AddressLookup,
  useReverseGeocode,
} from './useReverseGeocode';

const ANCHOR_CHECK_MILLIS = 5000;
const RETRY_INTERVAL_MILLIS = 30_000;

export type CurrentAddress = AddressLookup | { status: 'moving'; address: null };

const getAnchorStore = definePerRuntime(({ persistence }) =>
  createMemoryStore<{ anchor: AddressAnchor | null }>(persistence, { anchor: null }),
);

/** Every screen shares one anchor, and so one request. */
function useAddressAnchor(): AddressAnchor | null {
  const runtime = useRuntime();
  const store = getAnchorStore(runtime);
  const { location } = runtime.stores;
  useActiveEffect(
    useCallback(() => {
      function followFix(): void {
        const fix = selectLiveFix(location.getState());
        if (fix) {
          store.setState(({ anchor }) => ({ anchor: updateAnchor(anchor, fix, Date.now()) }));
        }
      }
      followFix();
      const unsubscribe = location.subscribe(followFix);
      const timer = setInterval(followFix, ANCHOR_CHECK_MILLIS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [location, store]),
  );
  return useStore(store, state => state.anchor);
}

function useLookupRetry(hasFailed: boolean): void {
  const { queryClient } = useRuntime();
  useActiveEffect(
    useCallback(() => {
      if (!hasFailed) {
        return undefined;
      }
      const timer = setInterval(
        () => queryClient.refetchQueries({ queryKey: ['reverseGeocode'], type: 'active' }),
        RETRY_INTERVAL_MILLIS,
      );
      return () => clearInterval(timer);
    }, [hasFailed, queryClient]),
  );
}

function useCountryCodeUpdate(countryCode: string | null): void {
  const { settings } = useRuntime().stores;
  useEffect(() => {
    if (countryCode !== null && countryCode !== settings.getState().countryCode) {
      settings.update({ countryCode });
    }
  }, [countryCode, settings]);
}

function approximateAddress(address: AddressDescription): AddressDescription {
  return address.streetAddress === null
    ? address
    : { ...address, title: i18n.t('common.near', { town: address.title }), streetAddress: null };
}

/** The address at the latest fix, never that of an earlier position. It also sets `settings.countryCode`. */
export function useCurrentAddress(): CurrentAddress {
  const anchor = useAddressAnchor();
  const isOnline = useIsOnline();
  const lookup = useReverseGeocode(anchor);
  const relation = useLocation(({ fix, isStale, permission, isLocationEnabled }) => {
    if (fix === null || permission !== 'granted' || !isLocationEnabled) {
      return 'unknown';
    }
    if (isNearAnchor(anchor, fix)) {
      return fix.accuracyM > MAX_STREET_ACCURACY_M ? 'approximate' : 'near';
    }
    if (isStale) {
      return 'unknown';
    }
    if (isTravelling(fix)) {
      return isInVicinity(anchor, fix) ? 'approximate' : 'moving';
    }
    return 'loading';
  });
  useLookupRetry(lookup.status === 'failed');
  useCountryCodeUpdate(lookup.address?.countryCode ?? null);

  switch (relation) {
    case 'unknown':
      return { status: 'idle', address: null };
    case 'near':
      return lookup;
    case 'approximate':
      return lookup.address
        ? { status: 'found', address: approximateAddress(lookup.address) }
        : lookup;
    default:
      return { status: isOnline ? relation : 'offline', address: null };
  }
}
