import type { CoordinateFormat } from '../../src/shared/types/units';
import { FakeGeocoder } from '../fakes/FakeGeocoder';
import { createFix } from '../fakes/fakeLocation';
import { UnavailableCameraView } from '../fakes/UnavailableCameraView';
import type { Scenario } from './scenario';

const LIVE: Scenario = { routes: [{ name: 'MyLocation' }] };
const CAMERA: Scenario = { routes: [{ name: 'MyLocation' }, { name: 'PhotoShare' }] };

function createFormatScenario(coordinateFormat: CoordinateFormat): Scenario {
  return { ...LIVE, seed: runtime => runtime.stores.settings.update({ coordinateFormat }) };
}

export const scenarios: Record<string, Scenario> = {
  live: LIVE,
  share: { ...LIVE, steps: [{ press: 'Share' }] },
  dms: createFormatScenario('dms'),
  utm: createFormatScenario('utm'),
  offline: { ...LIVE, configure: phone => phone.connectivity.set(false) },
  addressFailed: {
    ...LIVE,
    configure: () => ({ geocoder: new FakeGeocoder({ errorKind: 'timeout' }) }),
  },
  waiting: {
    ...LIVE,
    configure: (_phone, simulator) => {
      simulator.hasSignal = false;
    },
  },
  stale: {
    ...LIVE,
    seed: async (runtime, _phone, simulator) => {
      simulator.hasSignal = false;
      runtime.stores.location.setState({
        fix: createFix({ timestampMillis: Date.now() - 240_000 }),
        isStale: true,
      });
    },
  },
  approximate: {
    ...LIVE,
    configure: (phone, simulator) => {
      phone.permissions.isPrecise = false;
      simulator.accuracyM = 2000;
    },
  },
  travelling: {
    ...LIVE,
    configure: (_phone, simulator) => {
      simulator.speedMs = 45;
    },
  },
  denied: { ...LIVE, configure: phone => phone.permissions.setAll('blocked') },
  switchedOff: {
    ...LIVE,
    configure: phone => {
      phone.permissions.isLocationEnabled = false;
    },
  },
  camera: CAMERA,
  photo: { ...CAMERA, steps: [{ press: 'Take photo' }] },
  cameraDenied: {
    ...CAMERA,
    configure: phone => {
      phone.permissions.statuses.camera = 'blocked';
    },
  },
  cameraUnavailable: {
    ...CAMERA,
    configure: phone => {
      phone.CameraView = UnavailableCameraView;
    },
  },
};
