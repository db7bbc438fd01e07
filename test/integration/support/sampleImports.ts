// One valid input for each importer, as fields and a function that formats them.

import {
  buildSubscriberRow,
  OPERATOR,
} from '@voiela/server/src/__tests__/support/fixtures';
import { buildPassageRow } from '@voiela/server/src/__tests__/support/passages';
import { formatCsv } from '@voiela/server/src/__tests__/support/tempFiles';
import {
  buildBanRow,
  buildBestRow,
} from '@voiela/server/src/services/geocoding/__tests__/addressFixtures';
import {
  buildCarParkRow,
  buildFuelFeed,
  buildIrveRow,
  buildLocation,
  buildWashFeature,
} from '@voiela/server/src/services/places/__tests__/support/feedFixtures';
import escapeHtml from 'escape-html';

export const TAG_NUMBER = '31000000001';

let paymentCount = 0;

const formatCsvRow = row => formatCsv([row]);
const formatJsonItem = item => JSON.stringify([item]);

function formatFuelFeed(station) {
  const escapeField = name => escapeHtml(String(station[name] ?? ''));
  const formatAttributes = (...names) =>
    names.map(name => `${name}="${escapeField(name)}"`).join(' ');
  return buildFuelFeed(`
    <pdv ${formatAttributes('id', 'latitude', 'longitude', 'cp')}>
      <ville>${escapeField('ville')}</ville>
      <horaires><jour id="${escapeField('jour')}">
        <horaire ${formatAttributes('ouverture')} fermeture="19.30"/>
      </jour></horaires>
      <prix ${formatAttributes('nom', 'maj', 'valeur')}/>
    </pdv>`);
}

export const SAMPLE_IMPORTS = [
  {
    kind: 'subscribers',
    buildFields: buildSubscriberRow,
    formatFile: formatCsvRow,
  },
  {
    kind: 'passages',
    buildFields: () => buildPassageRow(TAG_NUMBER),
    formatFile: formatCsvRow,
  },
  {
    kind: 'payments',
    buildFields: () => ({
      invoice_number: 'FA-0000001',
      paid_at: '2026-07-01',
      amount_eur: '0.01',
      reference: `R${++paymentCount}`,
    }),
    formatFile: formatCsvRow,
  },
  {
    kind: 'fuel',
    buildFields: () => ({
      id: 1,
      latitude: 4_732_000,
      longitude: 504_000,
      cp: '21000',
      ville: 'Dijon',
      jour: 1,
      ouverture: '07.00',
      nom: 'Gazole',
      maj: '2026-07-01 08:00:00',
      valeur: '1.800',
    }),
    formatFile: formatFuelFeed,
  },
  { kind: 'ev', buildFields: buildIrveRow, formatFile: formatCsvRow },
  {
    kind: 'ev-status',
    buildFields: () => ({
      id_pdc_itinerance: 'FRWATE1',
      etat_pdc: 'en_service',
      occupation_pdc: 'libre',
      horodatage: '2026-07-01T08:00:00Z',
    }),
    formatFile: formatCsvRow,
  },
  { kind: 'ocpi', buildFields: buildLocation, formatFile: formatJsonItem },
  {
    kind: 'car-parks',
    buildFields: () =>
      buildCarParkRow({
        tag_accepted: '1',
        barrier_ref: 'GATE-1',
        intercom_phone: '+33199005678',
      }),
    formatFile: formatCsvRow,
  },
  {
    kind: 'car-washes',
    buildFields: buildWashFeature,
    formatFile: formatJsonItem,
  },
  { kind: 'addresses', buildFields: buildBanRow, formatFile: formatCsvRow },
  { kind: 'addresses', buildFields: buildBestRow, formatFile: formatCsvRow },
  {
    kind: 'operator',
    buildFields: () => ({ ...OPERATOR, plans: OPERATOR.plans.slice(0, 1) }),
    formatFile: JSON.stringify,
  },
];
