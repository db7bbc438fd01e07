import type { fr } from '../fr';
import { accounts, accountsErrors, accountsFieldErrors } from './accounts';
import { billing, billingErrors } from './billing';
import { common, commonErrors, commonFieldErrors, tabs } from './common';
import { device } from './device';
import { home } from './home';
import { menu } from './menu';
import { parking, parkingErrors } from './parking';
import { places } from './places';
import { reservations, reservationsErrors } from './reservations';
import { support, supportErrors } from './support';
import { trips, tripsErrors } from './trips';

export const en: typeof fr = {
  accounts,
  billing,
  common,
  device,
  home,
  menu,
  parking,
  places,
  reservations,
  support,
  tabs,
  trips,
  errors: {
    ...commonErrors,
    ...accountsErrors,
    ...billingErrors,
    ...parkingErrors,
    ...reservationsErrors,
    ...supportErrors,
    ...tripsErrors,
  },
  fieldErrors: { ...commonFieldErrors, ...accountsFieldErrors },
};
