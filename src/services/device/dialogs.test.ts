import { Alert } from 'react-native';
import { dialogs } from './dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert');
  const result = dialogs.confirmAction({
    title: 'Give up?',
    message: 'The place stays hidden.',
    confirmLabel: 'Give up',
    cancelLabel: 'Keep walking',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall ?? [];
  return { result, buttons, options };
}

it.each([
  ['Give up', true],
  ['Keep walking', false],
])('resolves "%s" to %p', async (label, isConfirmed) => {
  const { result, buttons } = openDialog();

  buttons?.find(({ text }) => text === label)?.onPress?.();

  expect(await result).toBe(isConfirmed);
});

it('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = openDialog();

  options?.onDismiss?.();

  expect(await result).toBe(false);
});
