import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { createDraft, getPositionSouthOfStop } from '../../../../test/gpsAlarmFixture';
import { advanceTimers, renderApp, runEvent, terminateApp } from '../../../../test/renderApp';
import type { RouteName } from '../../../shared/types/navigation';
import { saveArmedAlarm } from '../controllers/alarmActions';
import { listAlarms } from '../store';

function renderArmedAlarm(route: RouteName = 'GpsAlarms', phone = new FakePhone()) {
  return renderApp({ phone, route, seed: runtime => saveArmedAlarm(runtime, createDraft()) });
}

const getButton = (name: string) => screen.getByRole('button', { name });
const getSwitch = () => screen.getByRole('switch', { name: 'Alarm for Vianen' });

describe('list', () => {
  it('leads from the empty state to the editor', async () => {
    const { user } = await renderApp({ route: 'GpsAlarms' });

    await user.press(getButton('New alarm'));

    expect(screen.getByText('Tap the map to set your stop')).toBeOnTheScreen();
  });

  it('shows the remaining distance', async () => {
    const { emitFix } = await renderArmedAlarm();

    await emitFix(getPositionSouthOfStop(12_400));

    expect(screen.getByText('12.4 km')).toBeOnTheScreen();
  });

  it('says that the position is lost, and how old the distance is', async () => {
    const { emitFix } = await renderArmedAlarm();
    await emitFix(getPositionSouthOfStop(12_400));

    await advanceTimers(3 * 60_000);

    expect(screen.getByText('Position lost')).toBeOnTheScreen();
    expect(screen.getByText('Last known, 3 min ago')).toBeOnTheScreen();
  });

  it('says that the position is lost after a relaunch without a fix', async () => {
    const { phone, emitFix } = await renderArmedAlarm();
    await emitFix(getPositionSouthOfStop(12_400));
    await terminateApp(phone);

    await renderApp({ phone, route: 'GpsAlarms' });

    expect(screen.getByText('Position lost')).toBeOnTheScreen();
  });

  it('warns when the position is too inaccurate for the radius', async () => {
    const { emitFix } = await renderArmedAlarm();

    await emitFix({ ...getPositionSouthOfStop(12_400), accuracyM: 900 });

    expect(screen.getByText('Position is too rough')).toBeOnTheScreen();
  });

  it('shows the banner and keeps the display on without background permission', async () => {
    const phone = new FakePhone();
    phone.permissions.statuses.backgroundLocation = 'blocked';

    await renderArmedAlarm('GpsAlarms', phone);

    expect(screen.getByText('Rings only while the app is open')).toBeOnTheScreen();
    expect(phone.keepAwake.holderCount).toBe(1);
  });

  it('does not promise to ring in the background after the tracker failed to start', async () => {
    const phone = new FakePhone();
    phone.backgroundTracker.failsToStart = true;
    const { emitFix } = await renderArmedAlarm('GpsAlarms', phone);

    await emitFix(getPositionSouthOfStop(12_400));

    expect(screen.getByText('Rings only while the app is open')).toBeOnTheScreen();
    expect(screen.queryByText('Rings even when the app is in the background')).toBeNull();
  });

  it('re-arms an alarm that was switched off', async () => {
    const { user, runtime } = await renderArmedAlarm();
    await user.press(getSwitch());
    const stateWhenOff = listAlarms(runtime)[0]?.state;

    await user.press(getSwitch());

    expect([stateWhenOff, listAlarms(runtime)[0]?.state]).toEqual(['off', 'armed']);
  });

  it('deletes an alarm', async () => {
    const { user } = await renderArmedAlarm();

    await user.press(getButton('Delete Vianen'));

    expect(screen.getByText('Sleep until your stop')).toBeOnTheScreen();
  });

  it('restores a deleted alarm, still armed, on Undo', async () => {
    const { user } = await renderArmedAlarm();
    await user.press(getButton('Delete Vianen'));

    await user.press(getButton('Undo'));

    expect(getSwitch()).toBeChecked();
  });
});

describe('ringing screen', () => {
  it('opens above any screen with the distance to the stop', async () => {
    const { emitFix } = await renderArmedAlarm('Home');

    await emitFix(getPositionSouthOfStop(480));

    expect(screen.getByText('480 m')).toBeOnTheScreen();
    expect(screen.getByText('You are inside the 500 m radius')).toBeOnTheScreen();
  });

  it('says so when the stop may have been passed', async () => {
    const { emitFix } = await renderArmedAlarm();
    await emitFix(getPositionSouthOfStop(480));

    await emitFix(getPositionSouthOfStop(-2000));

    expect(screen.getByText('You may have passed your stop')).toBeOnTheScreen();
  });

  it('switches the alarm off and closes on Dismiss, also after two reports of a press', async () => {
    const { user, phone, emitFix } = await renderArmedAlarm();
    await emitFix(getPositionSouthOfStop(480));
    const press = {
      type: 'press',
      notificationId: phone.notifications.history[0]?.id ?? '',
    } as const;
    await runEvent(() => phone.notifications.events.emit(press));
    await runEvent(() => phone.notifications.events.emit(press));

    await user.press(getButton('Dismiss'));

    expect(getSwitch()).not.toBeChecked();
  });

  it('shows the second of two alarms after the first is dismissed', async () => {
    const { user, runtime, emitFix } = await renderArmedAlarm();
    const earlierDraft = createDraft({
      id: 'lek',
      label: 'Lek',
      createdAt: '2026-01-01T08:00:00.000Z',
    });
    await runEvent(() => saveArmedAlarm(runtime, earlierDraft));
    await emitFix(getPositionSouthOfStop(480));

    await user.press(getButton('Dismiss'));

    expect(screen.getByRole('heading', { name: 'Lek' })).toBeOnTheScreen();
  });

  it('stays open when another screen is requested', async () => {
    const { runtime, emitFix } = await renderArmedAlarm();
    await emitFix(getPositionSouthOfStop(480));

    await runEvent(() => runtime.openRoute({ name: 'Home' }));

    expect(getButton('Dismiss')).toBeOnTheScreen();
  });
});

describe('tile', () => {
  it('counts the armed alarms', async () => {
    await renderArmedAlarm('Home');

    expect(screen.getByText('1 armed')).toBeOnTheScreen();
  });

  it('shows that the position is lost', async () => {
    const { emitFix } = await renderArmedAlarm('Home');
    await emitFix(getPositionSouthOfStop(12_400));

    await advanceTimers(60_000);

    expect(screen.getByText('No GPS')).toBeOnTheScreen();
  });
});
