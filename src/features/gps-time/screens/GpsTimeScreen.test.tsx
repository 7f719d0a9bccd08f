import { screen, within } from '@testing-library/react-native';

import { configureIphone } from '../../../../dev/fakes/configureIphone';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { advanceTimers, renderApp, runEvent } from '../../../../test/renderApp';

function emitTime(phone, deviceErrorMillis) {
  const deviceTimeMillis = Date.now();
  return runEvent(() =>
    phone.gnss.time.emit({
      deviceTimeMillis,
      satelliteTimeMillis: deviceTimeMillis - deviceErrorMillis,
    }),
  );
}

/** The face's label and time are read as one element. */
function getFace(label) {
  let element = screen.getByText(label).parent;
  while (!element.props.accessible) {
    element = element.parent;
  }
  return within(element);
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-10T12:00:30Z'));
});

it('shows satellite time, and not the device clock, as UTC', async () => {
  const { phone } = await renderApp({ route: 'GpsTime' });

  await emitTime(phone, 12_000);

  expect(getFace('Satellite UTC').getByText('12:00:18')).toBeOnTheScreen();
});

it.each([
  [420, '+0.42 s', 'Your phone is ahead'],
  [-3000, '−3.00 s', 'Your phone is behind'],
  [30, '+0.03 s', 'Your phone is on time'],
])('describes a device error of %d ms', async (errorMillis, expectedValue, expectedText) => {
  const { phone } = await renderApp({ route: 'GpsTime' });

  await emitTime(phone, errorMillis);

  expect(screen.getByText(expectedValue)).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('ticks on the satellite second', async () => {
  const { phone } = await renderApp({ route: 'GpsTime' });
  await emitTime(phone, 420);

  await advanceTimers(419);
  expect(getFace('Satellite UTC').getByText('12:00:29')).toBeOnTheScreen();
  await advanceTimers(1);
  expect(getFace('Satellite UTC').getByText('12:00:30')).toBeOnTheScreen();
});

it('shows no satellite time after a fix that did not come from the receiver', async () => {
  const { emitFix } = await renderApp({ route: 'GpsTime' });

  await emitFix();

  expect(getFace('Satellite UTC').getByText('––:––:––')).toBeOnTheScreen();
});

it('says how old the satellite time is when the signal is lost', async () => {
  const { phone } = await renderApp({ route: 'GpsTime' });
  await emitTime(phone, 0);

  await advanceTimers(31_000);

  expect(screen.getByText('Last satellite time 30 s ago')).toBeOnTheScreen();
});

it('waits for a new satellite time after returning from the background', async () => {
  const { phone } = await renderApp({ route: 'GpsTime' });
  await emitTime(phone, 0);

  await runEvent(() => phone.appLifecycle.set(false));
  await runEvent(() => phone.appLifecycle.set(true));

  expect(screen.getByText('Waiting for satellite time')).toBeOnTheScreen();
});

it('labels the time as the phone clock on an iPhone', async () => {
  const phone = new FakePhone();
  configureIphone(phone);

  await renderApp({ route: 'GpsTime', phone });

  expect(getFace('Phone clock UTC').getByText('12:00:30')).toBeOnTheScreen();
  expect(screen.queryByText('Satellite UTC')).toBeNull();
});

describe('Home tile', () => {
  const getTile = () => within(screen.getByTestId('tile-gps-time'));

  it('labels satellite time as GPS', async () => {
    const { phone } = await renderApp();

    await emitTime(phone, 0);

    expect(getTile().getByText('GPS')).toBeOnTheScreen();
  });

  it('leaves the receiver off and names the phone clock in balanced battery mode', async () => {
    const { phone } = await renderApp({ settings: { batteryMode: 'balanced' } });

    expect(phone.gnss.time.count).toBe(0);
    expect(getTile().getByText('Phone')).toBeOnTheScreen();
  });
});
