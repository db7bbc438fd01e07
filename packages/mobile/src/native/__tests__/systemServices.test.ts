import { Alert, Appearance, Linking } from 'react-native';
import { systemServices } from '../systemServices';

function showConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = systemServices.requestConfirmation({
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Yes',
    cancelLabel: 'No',
  });
  const [, , buttons, options] = alert.mock.lastCall ?? [];
  return { answer, buttons, options };
}

test.each([
  ['Yes', true],
  ['No', false],
])('pressing %s resolves a confirmation to %s', async (label, expected) => {
  const { answer, buttons } = showConfirmation();
  buttons?.find(button => button.text === label)?.onPress?.();
  expect(await answer).toBe(expected);
});

test('dismissing a confirmation resolves it to false', async () => {
  const { answer, options } = showConfirmation();
  options?.onDismiss?.();
  expect(await answer).toBe(false);
});

test('openUrl rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await expect(systemServices.openUrl('waze://')).rejects.toThrow('No handler');
});

test.each([
  ['fr-BE', 'fr'],
  ['nl-BE', 'en'],
])('locale %s selects language %s', (locale, expected) => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValueOnce({ locale } as Intl.ResolvedDateTimeFormatOptions);
  expect(systemServices.getSystemLanguage()).toBe(expected);
});

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)(
  'colour scheme %s sets the appearance to %s',
  (colorScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    systemServices.setColorScheme(colorScheme);
    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  }
);
