import type { Connector } from '@voiela/shared';
import { normalizePowerKw, type ChargePoint } from '../charging/chargePoint';
import { toNumber, type JsonObject } from '../parsing/looseValues';
import { toCode } from './ocpiValues';

const MAX_LINE_TO_NEUTRAL_VOLTAGE = 300;
const CONNECTOR_BY_STANDARD: Partial<Record<string, Connector>> = {
  IEC_62196_T2: 'type2',
  IEC_62196_T2_COMBO: 'ccs',
  CHADEMO: 'chademo',
};

/** OCPI asks for line-to-neutral voltage; many networks give line-to-line. */
function getPhaseFactor(powerType: string, voltage: number): number {
  if (powerType === 'AC_2_PHASE') return 2;
  if (powerType !== 'AC_3_PHASE') return 1;
  return voltage > MAX_LINE_TO_NEUTRAL_VOLTAGE ? Math.sqrt(3) : 3;
}

function computePowerKw(connector: JsonObject): number | null {
  const voltage = toNumber(connector.max_voltage ?? connector.voltage) ?? 0;
  const amperage = toNumber(connector.max_amperage ?? connector.amperage) ?? 0;
  const phaseFactor = getPhaseFactor(toCode(connector.power_type), voltage);
  return normalizePowerKw((voltage * amperage * phaseFactor) / 1000);
}

export function parseConnector(
  connector: JsonObject
): ChargePoint['outlets'][number] {
  const standard = toCode(connector.standard);
  return {
    connector: standard.startsWith('DOMESTIC')
      ? 'domestic'
      : (CONNECTOR_BY_STANDARD[standard] ?? 'other'),
    powerKw:
      normalizePowerKw(toNumber(connector.max_electric_power)) ??
      computePowerKw(connector),
  };
}
