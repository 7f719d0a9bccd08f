import { screen, within } from '@testing-library/react-native';

import { configureIphone } from '../../../../dev/fakes/configureIphone';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, renderApp, runEvent } from '../../../../test/renderApp';

const getCard = name => within(screen.getByTestId(`sensor-${name}`));

async function emitReading(phone, name, reading) {
  await runEvent(() => phone.sensors.emit(name, reading));
  await advanceTimers(200);
}

async function renderOnIphone() {
  const phone = new FakePhone();
  configureIphone(phone);
  phone.sensors.missingNames.add('barometer');
  return renderApp({ route: 'Sensors', phone });
}

it.each([
  ['accelerometer', { x: 2, y: -3, z: 6 }, ['+2.00', '−3.00', '+6.00', '7.00', 'm/s²']],
  ['gyroscope', { x: 0.1, y: 0.4, z: -0.8 }, ['+0.10', '+0.40', '−0.80', '0.90', 'rad/s']],
  ['magnetometer', { x: 20, y: 30, z: -60 }, ['+20.0', '+30.0', '−60.0', '70.0', 'µT']],
  ['barometer', 1006.3, ['1006.30', 'hPa']],
  ['light', 12_500, ['12,500', 'lux']],
])('shows the %s reading with its unit', async (name, reading, expectedTexts) => {
  const { phone } = await renderApp({ route: 'Sensors' });

  await emitReading(phone, name, reading);

  for (const text of expectedTexts) {
    expect(getCard(name).getByText(text)).toBeOnTheScreen();
  }
});

it('shows pressure in inHg with imperial units', async () => {
  const { phone } = await renderApp({ route: 'Sensors', settings: { units: 'imperial' } });

  await emitReading(phone, 'barometer', 1013.25);

  expect(getCard('barometer').getByText('29.921')).toBeOnTheScreen();
  expect(getCard('barometer').getByText('inHg')).toBeOnTheScreen();
});

it('names a missing sensor', async () => {
  const phone = new FakePhone();
  phone.sensors.missingNames.add('gyroscope');

  await renderApp({ route: 'Sensors', phone });

  expect(screen.getByText('This phone has no gyroscope')).toBeOnTheScreen();
});

it('stops every sensor in the background', async () => {
  const { phone } = await renderApp({ route: 'Sensors' });

  await runEvent(() => phone.appLifecycle.set(false));

  expect(phone.sensors.listActiveNames()).toEqual([]);
});

it('does not call the calibrated Android magnetometer raw', async () => {
  await renderApp({ route: 'Sensors' });

  expect(screen.queryByText(/^Raw reading/)).toBeNull();
});

describe('on an iPhone', () => {
  it('says that the magnetometer is raw', async () => {
    await renderOnIphone();

    expect(getCard('magnetometer').getByText(/^Raw reading/)).toBeOnTheScreen();
  });

  it('explains why there is no light reading', async () => {
    await renderOnIphone();

    expect(screen.getByText('iPhones give apps no light readings')).toBeOnTheScreen();
  });

  it('leads to the settings when the barometer gives no readings', async () => {
    const { phone, user } = await renderOnIphone();

    await user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(phone.permissions.openedSettings).toEqual(['app']);
  });
});

it('shows the total acceleration on the Home tile', async () => {
  const { phone } = await renderApp();

  await emitReading(phone, 'accelerometer', { x: 2, y: -3, z: 6 });

  expect(within(screen.getByTestId('tile-sensors')).getByText('7.0 m/s²')).toBeOnTheScreen();
});

it('says on the Home tile that the phone has no accelerometer', async () => {
  const phone = new FakePhone();
  phone.sensors.missingNames.add('accelerometer');

  await renderApp({ phone });

  expect(within(screen.getByTestId('tile-sensors')).getByText('No sensor')).toBeOnTheScreen();
});
