export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export const LOCALE_BY_LANGUAGE: LocalizedText = { fr: 'fr-FR', en: 'en-GB' };

/** French toll classes. Class 5 is motorcycles. */
export const VEHICLE_CLASSES = [1, 2, 3, 4, 5] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export interface ListResponse<Item> {
  items: Item[];
}
