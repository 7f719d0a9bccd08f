import type { FakePhone } from './FakePhone';

/** Gives `phone` an iPhone's limits: no satellite data and no light sensor. Call it before the app starts. */
export function configureIphone(phone: FakePhone): void {
  phone.deviceInfo.platform = 'ios';
  phone.gnss.isSupported = false;
  phone.sensors.missingNames.add('light');
}
