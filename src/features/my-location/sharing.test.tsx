import { fireEvent, screen } from '@testing-library/react-native';

import { FakeGeocoder } from '../../../dev/fakes/FakeGeocoder';
import { DEFAULT_POSITION } from '../../../dev/fakes/fakeLocation';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { UnavailableCameraView } from '../../../dev/fakes/UnavailableCameraView';
import { KIASMA, openMyLocation } from '../../../test/openMyLocation';
import { advanceTimers, renderApp, runEvent } from '../../../test/renderApp';
import { parseCoordinates } from '../../shared/utils/coordinates/parseCoordinates';
import { computeDistanceM } from '../../shared/utils/geodesy';

describe.each(['decimal', 'dms', 'utm', 'mgrs'] as const)('in %s format', coordinateFormat => {
  const measureErrorM = (text?: string | null) =>
    computeDistanceM(parseCoordinates(text ?? '')!, DEFAULT_POSITION);

  it('copies text that parses back to the position', async () => {
    const { phone, pressButton } = await openMyLocation({ settings: { coordinateFormat } });

    await pressButton('Copy');

    expect(measureErrorM(phone.clipboard.text)).toBeLessThan(2);
  });

  it('shares text that parses back to the position', async () => {
    const { phone, pressButton } = await openMyLocation({ settings: { coordinateFormat } });

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(measureErrorM(phone.sharing.texts[0])).toBeLessThan(2);
  });
});

describe('sharing', () => {
  it('sends the address, the coordinates and a geo: URI as text', async () => {
    const { phone, pressButton } = await openMyLocation();

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts).toEqual([
      'Mikonkatu 8, 00100 Helsinki, Finland\n60.16952° N, 24.94545° E\ngeo:60.169520,24.945450',
    ]);
  });

  it('looks up the address of the shared position while travelling', async () => {
    const { phone, emitFix, pressButton } = await openMyLocation();
    await emitFix({ ...KIASMA, speedMs: 60 });

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts[0]).toMatch(/^Kiasma, /);
  });

  it('sends the coordinates alone when the lookup takes over 3 s', async () => {
    const { phone, pressButton } = await openMyLocation({
      geocoder: new FakeGeocoder({ delayMillis: 60_000 }),
    });
    await pressButton('Share');

    await pressButton(/^Text/);
    await advanceTimers(3000);

    expect(phone.sharing.texts).toEqual(['60.16952° N, 24.94545° E\ngeo:60.169520,24.945450']);
  });

  it('shares once for a double tap', async () => {
    const { phone, pressButton } = await openMyLocation();
    await pressButton('Share');
    const row = screen.getByRole('button', { name: /^Text/ });

    await runEvent(() => fireEvent.press(row));
    await runEvent(() => fireEvent.press(row));

    expect(phone.sharing.texts).toHaveLength(1);
  });

  it('tells the recipient when the position is stale', async () => {
    const { phone, pressButton } = await openMyLocation();
    await advanceTimers(20_000);

    await pressButton('Share');
    await pressButton(/^Text/);

    expect(phone.sharing.texts[0]).toMatch(/^Last known position, .*\d\d:\d\d\n/);
    expect(parseCoordinates(phone.sharing.texts[0]!)).toEqual(DEFAULT_POSITION);
  });

  it('sends a map snapshot', async () => {
    const { phone, pressButton } = await openMyLocation();

    await pressButton('Share');
    await pressButton(/^Map snapshot/);
    await advanceTimers(1000);

    expect(phone.sharing.files).toMatchObject([{ path: '/cache/map.png', mimeType: 'image/png' }]);
  });
});

describe('photo', () => {
  it('shares the captured view with its overlay, not the camera’s file', async () => {
    const { phone, pressButton } = await openMyLocation({ route: 'PhotoShare' });
    await pressButton('Take photo');
    fireEvent(screen.getByLabelText('Your photo'), 'load');

    await pressButton('Share photo');

    expect(phone.sharing.files).toMatchObject([
      { path: '/cache/capture.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  it('keeps the coordinates of the moment when it was taken', async () => {
    const { emitFix, pressButton } = await openMyLocation({ route: 'PhotoShare' });
    await pressButton('Take photo');

    await emitFix(KIASMA);

    expect(screen.getByText('60.16952° N, 24.94545° E')).toBeOnTheScreen();
  });

  it('cannot be taken without a live fix', async () => {
    await renderApp({ route: 'PhotoShare' });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  it('recovers when the user returns with the camera allowed', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.camera = 'blocked';
    const { pressButton } = await openMyLocation({ route: 'PhotoShare', phone });
    await pressButton('Open settings');

    await runEvent(() => phone.appLifecycle.set(false));
    phone.permissions.statuses.camera = 'granted';
    await runEvent(() => phone.appLifecycle.set(true));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('explains a camera that does not start', async () => {
    const phone = new FakePhone();
    phone.CameraView = UnavailableCameraView;

    await openMyLocation({ route: 'PhotoShare', phone });

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });
});
