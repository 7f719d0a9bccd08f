import type { Watch } from '../../shared/services/device';
import NativeTrigpoint from '../specs/NativeTrigpoint';

/** Wear OS. iOS loads watch.ios.ts, whose library is not linked on Android. */
export function createWatch(): Watch {
  return { sendSnapshot: snapshotJson => NativeTrigpoint.sendWearSnapshot(snapshotJson) };
}
