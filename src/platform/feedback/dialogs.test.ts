import { Alert } from 'react-native';

import { dialogs } from './dialogs';

function showConfirmation(isDestructive = false) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.confirm({
    title: 'Delete this track?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, options, getButton: label => buttons.find(({ text }) => text === label) };
}

it.each([
  ['Delete', true],
  ['Keep', false],
])('resolves a press on %s to %s', async (label, expectedAnswer) => {
  const { answer, getButton } = showConfirmation();

  getButton(label).onPress();

  expect(await answer).toBe(expectedAnswer);
});

it('resolves to false when the Android back button dismisses the dialog', async () => {
  const { answer, options } = showConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});

it('marks a destructive confirmation button', () => {
  expect(showConfirmation(true).getButton('Delete').style).toBe('destructive');
});
