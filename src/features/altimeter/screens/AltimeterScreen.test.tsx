import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import {
  advanceTimers,
  ANIMATION_MILLIS,
  renderApp,
  runEvent,
  terminateApp,
} from '../../../../test/renderApp';
import { getAltimeterStore } from '../store';

const HOUR_MILLIS = 3_600_000;

async function renderAltimeter(options) {
  const app = await renderApp({ route: 'Altimeter', ...options });
  const emitPressure = pressureHpa =>
    runEvent(() => app.phone.sensors.emit('barometer', pressureHpa));

  async function press(name) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTimers(ANIMATION_MILLIS);
  }

  async function calibrateTo(elevationText) {
    await press('Calibrate');
    await app.user.paste(screen.getByLabelText('Known elevation in metres'), elevationText);
    await press('Use this elevation');
  }

  return { ...app, emitPressure, press, calibrateTo };
}

async function relaunchAfter(phone, delayMillis) {
  const relaunchMillis = Date.now() + delayMillis;
  await terminateApp(phone);
  jest.setSystemTime(relaunchMillis);
  return renderAltimeter({ phone });
}

describe('readings', () => {
  it('use feet and inHg in imperial units', async () => {
    const { emitFix, emitPressure } = await renderAltimeter({ settings: { units: 'imperial' } });

    await emitFix({ altitudeM: 500 });
    await emitPressure(950);

    expect(screen.getByText('1,640 ft')).toBeOnTheScreen();
    expect(screen.getByText('28.05 inHg')).toBeOnTheScreen();
  });

  it('are only the GPS altitude without a barometer', async () => {
    const phone = new FakePhone();
    phone.sensors.missingNames.add('barometer');
    const { emitFix } = await renderAltimeter({ phone });

    await emitFix({ altitudeM: 500 });

    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(screen.queryByText(/barometric|pressure/i)).toBeNull();
  });

  it('include the pressure when location is denied', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    const { emitPressure } = await renderAltimeter({ phone });

    await emitPressure(950);

    expect(screen.getByText('950.0 hPa')).toBeOnTheScreen();
  });

  it('omit an old GPS altitude', async () => {
    const { emitFix } = await renderAltimeter();
    await emitFix({ altitudeM: 500 });

    await advanceTimers(15_000);

    expect(screen.queryByText('500 m')).toBeNull();
  });

  it('include the altitude on the Home tile', async () => {
    const { emitFix } = await renderAltimeter({ route: 'Home' });

    await emitFix({ altitudeM: 500 });

    expect(screen.getByText('500 m')).toBeOnTheScreen();
  });
});

describe('satellite count', () => {
  const SIGNALS = [3, 7, 7, 12, 20].map(satelliteId => ({
    constellation: 'gps',
    satelliteId,
    cn0DbHz: 40,
    azimuthDeg: 120,
    elevationDeg: 40,
    isUsedInFix: true,
  }));

  async function renderWithSignals() {
    const { phone, emitFix } = await renderAltimeter();
    await emitFix();
    await runEvent(() => phone.gnss.signals.emit(SIGNALS));
  }

  it('includes a satellite with two frequencies once', async () => {
    await renderWithSignals();

    expect(screen.getByText('4 satellites')).toBeOnTheScreen();
  });

  it('is hidden when the receiver stops reporting', async () => {
    await renderWithSignals();

    await advanceTimers(10_000);

    expect(screen.queryByText('4 satellites')).toBeNull();
  });
});

describe('barometric altitude', () => {
  it('reads 988 m at 900 hPa and says that it is not calibrated', async () => {
    const { emitPressure } = await renderAltimeter();

    await emitPressure(900);

    expect(screen.getByText('988 m')).toBeOnTheScreen();
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
  });

  it('reads 1,092 m at 890 hPa after calibration to 1,000 m at 900 hPa', async () => {
    const { emitPressure, calibrateTo } = await renderAltimeter();
    await emitPressure(900);
    await calibrateTo('1000');

    await emitPressure(890);

    expect(screen.getByText('1,092 m')).toBeOnTheScreen();
  });

  it('matches the GPS altitude after calibration to GPS', async () => {
    const { emitFix, emitPressure, press } = await renderAltimeter();
    await emitFix({ altitudeM: 1040 });
    await emitPressure(900);

    await press('Calibrate');
    await press(/^Use GPS/);

    expect(screen.getAllByText('1,040 m')).toHaveLength(2);
  });

  it('cannot be calibrated to an inaccurate GPS altitude', async () => {
    const { emitFix, emitPressure, press } = await renderAltimeter();
    await emitFix({ altitudeAccuracyM: 60 });
    await emitPressure(900);

    await press('Calibrate');

    expect(screen.getByRole('button', { name: 'No accurate GPS altitude yet' })).toBeDisabled();
  });

  it('warns about a calibration from hours ago', async () => {
    const { phone, emitPressure, calibrateTo } = await renderAltimeter();
    await emitPressure(900);
    await calibrateTo('1000');

    await relaunchAfter(phone, 9 * HOUR_MILLIS);

    expect(screen.getByText('Calibrated 9 h ago, may be off')).toBeOnTheScreen();
  });
});

describe('pressure history', () => {
  it('gives a trend from the readings of two visits', async () => {
    const firstVisit = await renderAltimeter();
    await firstVisit.emitFix();
    await firstVisit.emitPressure(1008.1);

    const { emitFix, emitPressure } = await relaunchAfter(firstVisit.phone, 3 * HOUR_MILLIS);
    await emitFix();
    await emitPressure(1006.3);

    expect(screen.getByText('Falling 1.8 hPa in 3 h')).toBeOnTheScreen();
  });

  it('records nothing without a GPS altitude', async () => {
    const { runtime, emitFix, emitPressure } = await renderAltimeter();

    await emitFix({ altitudeM: null });
    await emitPressure(1006.3);

    expect(getAltimeterStore(runtime).getState().samples).toEqual([]);
  });

  it('continues on Home after the first visit', async () => {
    const { phone, emitFix, emitPressure, press } = await renderAltimeter();
    await emitFix();
    await emitPressure(1006.3);

    await press('Back');

    expect(phone.sensors.listActiveNames()).toContain('barometer');
  });
});
