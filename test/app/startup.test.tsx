import { screen } from '@testing-library/react-native';
import {
  findTab,
  openTab,
  pressButton,
  pressByRole,
  setUpApp,
} from './support/setUpApp';

const app = setUpApp();

test.each([
  '{"state":',
  'null',
  '{"state":{"language":7,"user":[],"tokens":"x"},"version":0}',
])('starts with %s in every storage entry', async content => {
  app.device.storage.getAllKeys.mockResolvedValue(['query:damaged']);
  app.device.storage.getItem.mockResolvedValue(content);
  app.device.secureStorage.getItem.mockResolvedValue(content);
  await app.launch();
  expect(await findTab('Accueil')).toBeSelected();
});

test('starts when the storage cannot be read', async () => {
  app.device.storage.getAllKeys.mockRejectedValue(new Error('I/O error'));
  app.device.storage.getItem.mockRejectedValue(new Error('I/O error'));
  app.device.secureStorage.getItem.mockRejectedValue(new Error('I/O error'));
  await app.launch();
  expect(await findTab('Accueil')).toBeSelected();
});

test("uses the phone's language by default", async () => {
  app.device.getSystemLanguage.mockReturnValue('en');
  await app.launch();
  expect(await findTab('Home')).toBeVisible();
});

test('keeps the chosen language after a restart', async () => {
  await app.launch();
  await openTab('Menu');
  await pressButton(/Langue/);
  await pressByRole('radio', 'English');
  await screen.findByRole('heading', { name: 'Language' });
  await app.restart();
  expect(await findTab('Home')).toBeVisible();
});
