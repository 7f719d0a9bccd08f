import type { Scenario } from './scenario';

const FRESH_INSTALL: Scenario = {
  configure: phone => phone.permissions.setAll('requestable'),
  seed: runtime => runtime.stores.settings.update({ isOnboarded: false }),
};

const START = { press: 'Get started' };
const ALLOW = { press: 'Allow while using the app' };

export const scenarios: Record<string, Scenario> = {
  welcome: FRESH_INSTALL,
  foreground: { ...FRESH_INSTALL, steps: [START] },
  background: { ...FRESH_INSTALL, steps: [START, ALLOW] },
  units: { ...FRESH_INSTALL, steps: [START, ALLOW, { press: 'Not now' }] },
};
