// The French communes and departments of @etalab/decoupage-administratif.

import { createRequire } from 'node:module';

const requireJson = createRequire(import.meta.url);

export interface Commune {
  code: string;
  nom: string;
  type: string;
  departement: string;
  /** For an arrondissement, the code of its city. */
  commune?: string;
  anciensCodes?: string[];
  codesPostaux?: string[];
  population?: number;
}

/** Returns the current communes and the municipal arrondissements. */
export function loadCommunes(): Commune[] {
  const communes = requireJson(
    '@etalab/decoupage-administratif/data/communes.json'
  ) as Commune[];
  return communes.filter(({ type }) =>
    ['commune-actuelle', 'arrondissement-municipal'].includes(type)
  );
}

export function loadDepartmentNames(): Map<string, string> {
  const departments = requireJson(
    '@etalab/decoupage-administratif/data/departements.json'
  ) as { code: string; nom: string }[];
  const names = new Map(departments.map(({ code, nom }) => [code, nom]));
  // Avoids the label "Paris, Paris".
  return names.set('75', 'Île-de-France');
}
