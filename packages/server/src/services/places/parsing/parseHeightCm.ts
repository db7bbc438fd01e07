const MIN_HEIGHT_CM = 100;
const MAX_HEIGHT_CM = 600;
const HEIGHT_PATTERN =
  /^(?:(?:hauteur|max|limit)\D{0,30})?(\d{1,3}(?:[.,]\d{1,3})?) ?(?:cm|m|m[eè]tres?)?(?: (?:max|de haut)[a-z]*)?\.?$/;
const TRAILING_WEIGHT_PATTERN = / [-/] \d+([.,]\d)? ?t$/;

/**
 * Reads a height limit in metres or centimetres: "190", "1,9 m" or "Hauteur
 * maximale 2m10". Returns null for any other text, such as "N/A".
 */
export function parseHeightCm(text: string): number | null {
  const match = HEIGHT_PATTERN.exec(
    text
      .toLowerCase()
      .replace(TRAILING_WEIGHT_PATTERN, '')
      .replace(/(\d) ?m ?(\d{1,2})\b/, '$1.$2')
  );
  const value = Number(match?.[1]?.replace(',', '.'));
  const heightCm = Math.round(value < 10 ? value * 100 : value);
  return heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM
    ? heightCm
    : null;
}
