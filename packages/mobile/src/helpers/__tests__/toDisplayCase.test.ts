import { toDisplayCase } from '../toDisplayCase';

test.each([
  [
    '12 RUE DE LA GARE, 42000 SAINT-ÉTIENNE',
    '12 Rue de la Gare, 42000 Saint-Étienne',
  ],
  ['LES CHÈRES', 'Les Chères'],
  ['BP A7 GARE SNCF', 'BP A7 Gare SNCF'],
  ['EcoCharge FRABC*P12', 'EcoCharge FRABC*P12'],
])('%s is shown as %s', (text, expected) => {
  expect(toDisplayCase(text)).toBe(expected);
});
