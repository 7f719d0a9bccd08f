import { lookUpStreetAddress } from '../../core/geocoding/lookUpStreetAddress';
import type { AppRuntime } from '../../core/runtime/appRuntime';
import { getFormatter } from '../../core/runtime/useFormatter';
import { runShare } from '../../core/runtime/userActions';
import { i18n } from '../../i18n';
import type { MapHandle } from '../../shared/services/map';
import type { Fix } from '../../shared/types/geo';
import { buildShareText } from '../../shared/utils/shareText';

/** Covers the camera animation and the first tiles. */
const MAP_SETTLE_MILLIS = 800;

/** A null `streetAddress`, as on a moving train, is looked up for `fix` when it is shared. */
export type SharedLocation = { fix: Fix; streetAddress: string | null; isStale: boolean };

/** A stale position carries its time, so that the recipient does not take it for the current one. */
async function buildLocationText(
  runtime: AppRuntime,
  { fix, streetAddress, isStale }: SharedLocation,
): Promise<string> {
  const { coordinateFormat, formatDate, formatTime } = getFormatter(runtime);
  const time = `${formatDate(fix.timestampMillis)} ${formatTime(fix.timestampMillis)}`;
  const name = isStale ? i18n.t('myLocation.lastKnownAt', { time }) : null;
  const address = streetAddress ?? (await lookUpStreetAddress(runtime, fix));
  return buildShareText({ ...fix, name, address }, coordinateFormat);
}

export function shareLocationText(runtime: AppRuntime, location: SharedLocation): Promise<void> {
  return runShare(runtime, async sharing =>
    sharing.shareText(await buildLocationText(runtime, location)),
  );
}

export function shareLocationImage(
  runtime: AppRuntime,
  location: SharedLocation,
  createImage: () => Promise<string>,
): Promise<void> {
  return runShare(runtime, async sharing => {
    const [path, message] = await Promise.all([
      createImage(),
      buildLocationText(runtime, location),
    ]);
    const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
    await sharing.shareFile({ path, mimeType, message });
  });
}

/** Centres the map first, because the user may have moved the marker out of view. */
export async function takeCenteredSnapshot(map: MapHandle, fix: Fix): Promise<string> {
  map.moveTo(fix);
  await new Promise<void>(resolve => setTimeout(resolve, MAP_SETTLE_MILLIS));
  return map.takeSnapshot();
}
