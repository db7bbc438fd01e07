import type { LocalizedText } from '../core';
import type { PlaceKind } from './vocabulary';

export interface DataCredit {
  subject: LocalizedText;
  publisher: string;
  license: string;
  url: string;
  /** The kinds of place that come from this source. */
  placeKinds: readonly PlaceKind[];
}

/** The open data that the server imports, whose licences require a credit. */
export const DATA_CREDITS: readonly DataCredit[] = [
  {
    subject: { fr: 'Prix des carburants', en: 'Fuel prices' },
    publisher: 'Ministère de l’Économie',
    license: 'Licence Ouverte',
    url: 'https://www.prix-carburants.gouv.fr/rubrique/opendata/',
    placeKinds: ['fuel', 'car_wash'],
  },
  {
    subject: { fr: 'Bornes de recharge', en: 'Charging stations' },
    publisher: 'Base nationale des IRVE',
    license: 'Licence Ouverte',
    url: 'https://transport.data.gouv.fr',
    placeKinds: ['ev'],
  },
  {
    subject: { fr: 'Parkings', en: 'Car parks' },
    publisher: 'Base nationale des lieux de stationnement',
    license: 'ODbL',
    url: 'https://transport.data.gouv.fr',
    placeKinds: ['car_park'],
  },
  {
    subject: { fr: 'Routes et stations de lavage', en: 'Roads and car washes' },
    publisher: '© OpenStreetMap contributors',
    license: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
    placeKinds: ['car_wash'],
  },
  {
    subject: { fr: 'Tarifs des péages', en: 'Toll prices' },
    publisher: 'OpenTollData',
    license: 'ODbL',
    url: 'https://github.com/louis2038/OpenTollData',
    placeKinds: [],
  },
  {
    subject: { fr: 'Villes', en: 'Towns' },
    publisher: 'GeoNames',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org',
    placeKinds: [],
  },
  {
    subject: {
      fr: 'Communes et adresses en France',
      en: 'French communes and addresses',
    },
    publisher: 'Etalab, Base Adresse Nationale',
    license: 'Licence Ouverte',
    url: 'https://adresse.data.gouv.fr',
    placeKinds: [],
  },
  {
    subject: { fr: 'Adresses en Belgique', en: 'Belgian addresses' },
    publisher: 'BOSA, BeST Address',
    license: 'CC BY 4.0',
    url: 'https://opendata.bosa.be',
    placeKinds: [],
  },
];
