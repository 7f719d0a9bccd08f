import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { createDraft, getPositionSouthOfStop, STOP } from '../../../../test/gpsAlarmFixture';
import { advanceTimers, ANIMATION_MILLIS, renderApp, runEvent } from '../../../../test/renderApp';
import { saveArmedAlarm } from '../controllers/alarmActions';
import { listAlarms } from '../store';

const PICKED_POSITION = { ...STOP, name: 'Vianen', address: null, altitudeM: null };

function renderEditor(phone = new FakePhone(), pickedPosition = PICKED_POSITION) {
  return renderApp({ phone, route: 'GpsAlarmEditor', params: { pickedPosition } });
}

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getSlider = () => screen.getByRole('adjustable', { name: 'Alarm radius' });

describe('destination and label', () => {
  it('arms a picked address with its name and a 1 km radius', async () => {
    const { user, runtime } = await renderEditor();

    await user.press(getButton('Arm alarm'));

    expect(listAlarms(runtime)).toMatchObject([
      { label: 'Vianen', placeLat: 52, placeLon: 5, radiusM: 1000, state: 'armed' },
    ]);
    expect(getButton('New alarm')).toBeOnTheScreen();
  });

  it('cannot arm without a destination', async () => {
    await renderApp({ route: 'GpsAlarmEditor' });

    expect(getButton('Arm alarm')).toBeDisabled();
  });

  it('arms a position tapped on the map under a default label while offline', async () => {
    const phone = new FakePhone();
    phone.connectivity.set(false);
    const { user, runtime } = await renderApp({ phone, route: 'GpsAlarmEditor' });

    await runEvent(() => phone.map.props.onPress?.(STOP));
    await user.press(getButton('Arm alarm'));

    expect(listAlarms(runtime)).toMatchObject([{ label: 'My stop', placeLat: 52 }]);
  });

  it('replaces a tapped position with a saved place', async () => {
    const { user, phone, runtime } = await renderApp({ route: 'GpsAlarmEditor' });
    const { createdAt } = createDraft();
    const place = {
      id: 'camp',
      name: 'Camp',
      lat: 61,
      lon: 25,
      alt: null,
      address: null,
      note: '',
    };
    await runEvent(() => runtime.stores.places.put({ ...place, createdAt }));
    await runEvent(() => phone.map.props.onPress?.(STOP));

    await user.press(getButton('Places'));
    await user.press(screen.getByText('Camp'));
    await user.press(getButton('Arm alarm'));

    expect(listAlarms(runtime)).toMatchObject([{ label: 'Camp', placeLat: 61, placeLon: 25 }]);
  });

  it('drops the picked name when the pin moves to another area', async () => {
    const { phone } = await renderEditor();

    await runEvent(() => phone.map.props.onPress?.(getPositionSouthOfStop(5000)));

    expect(screen.queryByText('Vianen')).not.toBeOnTheScreen();
  });

  it('keeps a typed label when the pin moves', async () => {
    const { user, phone } = await renderEditor();
    await user.press(getButton('Edit label: Vianen'));
    await advanceTimers(ANIMATION_MILLIS);
    fireEvent.changeText(screen.getByDisplayValue('Vianen'), ' Home ');
    await user.press(getButton('Done'));

    await runEvent(() => phone.map.props.onPress?.(getPositionSouthOfStop(5000)));

    expect(getButton('Edit label: Home')).toBeOnTheScreen();
  });

  it('shortens a picked name to the longest label that can be stored', async () => {
    const { user, runtime } = await renderEditor(new FakePhone(), {
      ...PICKED_POSITION,
      name: 'a'.repeat(90),
    });

    await user.press(getButton('Arm alarm'));

    expect(listAlarms(runtime)[0]?.label).toHaveLength(60);
  });
});

describe('radius', () => {
  it('lets a screen reader step the slider', async () => {
    await renderEditor();

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(getSlider()).toHaveAccessibilityValue({ text: '900 m' });
  });

  it('is 700 m with the slider dragged to its middle', async () => {
    await renderEditor();
    fireEvent(getSlider(), 'layout', { nativeEvent: { layout: { width: 300, height: 44 } } });

    await runEvent(() =>
      fireGestureHandler(getByGestureTestId('radius-drag'), [{ x: 0 }, { x: 10 }, { x: 150 }]),
    );

    expect(getSlider()).toHaveAccessibilityValue({ text: '700 m' });
  });

  it('follows the handle on the circle', async () => {
    const { phone } = await renderEditor();
    const handle = phone.map.props.markers?.find(marker => marker.kind === 'dot');

    await runEvent(() => handle?.onDragEnd?.(getPositionSouthOfStop(2040)));

    expect(phone.map.props.circles).toMatchObject([{ radiusM: 2000 }]);
  });
});

describe('arming', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('asks inside the radius, and with the answer %s arms %d', async (isConfirmed, alarmCount) => {
    const { user, phone, runtime, emitFix } = await renderEditor();
    phone.dialogs.isConfirmed = isConfirmed;
    await emitFix(getPositionSouthOfStop(300));

    await user.press(getButton('Arm alarm'));

    expect(phone.dialogs.shown).toMatchObject([{ title: 'You are already inside the radius' }]);
    expect(listAlarms(runtime)).toHaveLength(alarmCount);
  });

  it('requests the permissions when arming, and not before', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('requestable');
    const { user } = await renderEditor(phone);
    const namesBeforeArming = [...phone.permissions.requestedNames];

    await user.press(getButton('Arm alarm'));

    expect(namesBeforeArming).toEqual([]);
    expect(phone.permissions.requestedNames).toEqual([
      'location',
      'notifications',
      'backgroundLocation',
    ]);
  });

  it('does not arm without location access', async () => {
    const phone = new FakePhone();
    phone.permissions.setAll('blocked');
    const { user, runtime } = await renderEditor(phone);

    await user.press(getButton('Arm alarm'));

    expect(screen.getByText(/The alarm is not armed/)).toBeOnTheScreen();
    expect(listAlarms(runtime)).toEqual([]);
  });

  it('stays open and arms nothing when the alarm cannot be stored', async () => {
    const { user, phone, runtime } = await renderEditor();
    phone.storage.failsWrites = true;

    await user.press(getButton('Arm alarm'));

    expect(getButton('Edit label: Vianen')).toBeOnTheScreen();
    expect(listAlarms(runtime)).toEqual([]);
  });
});

describe('a saved alarm', () => {
  async function renderChangedAlarm() {
    const app = await renderApp({
      route: 'GpsAlarmEditor',
      params: { alarmId: 'stop' },
      seed: runtime => saveArmedAlarm(runtime, createDraft()),
    });
    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    return app;
  }

  it('is replaced when saved', async () => {
    const { user, runtime } = await renderChangedAlarm();

    await user.press(getButton('Save alarm'));

    expect(listAlarms(runtime)).toMatchObject([{ id: 'stop', label: 'Vianen', radiusM: 600 }]);
  });

  it('asks before discarding a change', async () => {
    const { user, phone } = await renderChangedAlarm();

    await user.press(getButton('Back'));

    expect(phone.dialogs.shown).toMatchObject([{ title: 'Discard your changes?' }]);
  });
});

describe('what would keep it silent', () => {
  it.each<[string | RegExp, (phone: FakePhone) => unknown]>([
    ['Rings even when the app is in the background', () => undefined],
    [
      'Rings only while the app is open',
      phone => (phone.permissions.statuses.backgroundLocation = 'blocked'),
    ],
    ['Your location is approximate', phone => (phone.permissions.isPrecise = false)],
    ['Notifications are off', phone => phone.notifications.alarmObstacles.push('notificationsOff')],
    [
      'The alarm volume is at zero',
      phone => phone.notifications.alarmObstacles.push('alarmVolumeOff'),
    ],
    [/8 minutes. In silent mode/, phone => phone.notifications.alarmObstacles.push('muteSwitch')],
  ])('says "%s"', async (text, configure) => {
    const phone = new FakePhone();
    configure(phone);

    await renderEditor(phone);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('removes a warning once its cause is gone', async () => {
    const phone = new FakePhone();
    phone.notifications.alarmObstacles = ['alarmVolumeOff'];
    await renderEditor(phone);

    phone.notifications.alarmObstacles = [];
    await advanceTimers(2000);

    expect(screen.queryByText('The alarm volume is at zero')).not.toBeOnTheScreen();
  });
});

describe('Test alarm', () => {
  it('rings like a real alarm', async () => {
    const { user, phone } = await renderEditor();

    await user.press(getButton('Test alarm'));

    expect(phone.notifications.history).toMatchObject([{ channel: 'alarm' }]);
    expect(phone.sound.loopingNames).toContain('alarm');
  });

  it('returns to the editor in silence when dismissed', async () => {
    const { user, phone } = await renderEditor();
    await user.press(getButton('Test alarm'));

    await user.press(getButton('Dismiss'));

    expect(getButton('Edit label: Vianen')).toBeOnTheScreen();
    expect(phone.sound.loopingNames.size + phone.notifications.visibleIds.size).toBe(0);
  });
});
