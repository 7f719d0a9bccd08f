import { configureIphone } from '../fakes/configureIphone';
import type { Scenario, ScreenshotStep } from './scenario';

const routes: Scenario['routes'] = [{ name: 'Sensors' }];
const FILL_CHARTS: ScreenshotStep = { waitMillis: 5000 };
const SCROLL_TO_END: ScreenshotStep = { scrollBy: 900 };

/** Sways the phone, as a hand does. */
const swayPhone: Scenario['configure'] = (_phone, simulator) => {
  setInterval(() => {
    simulator.tiltDeg = {
      x: 32 * Math.sin(Date.now() / 500),
      y: 20 + 18 * Math.sin(Date.now() / 830),
    };
  }, 50);
};

export const scenarios: Record<string, Scenario> = {
  live: { routes, configure: swayPhone, steps: [FILL_CHARTS] },
  scrolled: { routes, steps: [FILL_CHARTS, SCROLL_TO_END] },
  waiting: {
    routes,
    configure: ({ sensors }) => {
      sensors.emit = () => undefined;
    },
  },
  missing: {
    routes,
    configure: ({ sensors }) => {
      sensors.missingNames.add('gyroscope').add('barometer').add('light');
    },
    steps: [FILL_CHARTS],
  },
  iphone: { routes, configure: configureIphone, steps: [FILL_CHARTS, SCROLL_TO_END] },
  iphoneMotionDenied: {
    routes,
    configure: phone => {
      configureIphone(phone);
      phone.sensors.missingNames.add('barometer');
    },
    steps: [SCROLL_TO_END],
  },
};
