// Lyon street names on approximate straight lines. The numbers are invented.

type Position = [lat: number, lng: number];
type DemoStreet = [
  name: string,
  arrondissement: number,
  start: Position,
  end: Position,
];

const NUMBERS_PER_STREET = 60;

const STREETS: DemoStreet[] = [
  ['Place des Terreaux', 1, [45.7673, 4.8327], [45.7676, 4.8343]],
  ['Rue de la République', 2, [45.7645, 4.836], [45.758, 4.8345]],
  ['Rue Victor Hugo', 2, [45.7566, 4.8313], [45.7518, 4.8282]],
  ['Place Bellecour', 2, [45.7587, 4.8308], [45.7572, 4.8338]],
  ['Quai Saint-Antoine', 2, [45.7638, 4.8315], [45.7612, 4.8312]],
  ['Cours Lafayette', 3, [45.7634, 4.8418], [45.7638, 4.86]],
  ['Rue Garibaldi', 3, [45.7632, 4.8518], [45.752, 4.8536]],
  ['Boulevard de la Croix-Rousse', 4, [45.7733, 4.8205], [45.7746, 4.834]],
  ['Rue Saint-Jean', 5, [45.7643, 4.8282], [45.7612, 4.8268]],
  ['Boulevard des Belges', 6, [45.7768, 4.8452], [45.7682, 4.858]],
  ['Avenue Jean Jaurès', 7, [45.7538, 4.847], [45.729, 4.8312]],
  ['Avenue des Frères Lumière', 8, [45.7475, 4.8615], [45.742, 4.877]],
  ['Rue Marietton', 9, [45.7762, 4.8052], [45.7775, 4.7965]],
];

function interpolateDegrees(start: number, end: number, fraction: number) {
  return (start + (end - start) * fraction).toFixed(6);
}

export function buildLyonBanRows(): object[] {
  return STREETS.flatMap(([name, arrondissement, start, end]) =>
    Array.from({ length: NUMBERS_PER_STREET }, (_item, index) => ({
      numero: index + 1,
      rep: '',
      nom_voie: name,
      code_postal: `6900${arrondissement}`,
      code_insee: `6938${arrondissement}`,
      nom_commune: `Lyon ${arrondissement}${arrondissement === 1 ? 'er' : 'e'} Arrondissement`,
      lat: interpolateDegrees(start[0], end[0], index / NUMBERS_PER_STREET),
      lon: interpolateDegrees(start[1], end[1], index / NUMBERS_PER_STREET),
    }))
  );
}
