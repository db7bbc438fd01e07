// Accessors for publishers' JSON and XML, where a number may arrive as text and
// an optional field as null. A value of another type reads as absent.

import { cleanText } from './text';

export type JsonObject = Record<string, unknown>;

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null
    ? (value as JsonObject)
    : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function toText(value: unknown, maxLength?: number): string {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? cleanText(value, maxLength) : '';
}

export function toNumber(value: unknown): number | null {
  const isFilledText = typeof value === 'string' && value.trim() !== '';
  const number = isFilledText ? Number(value.replace(',', '.')) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : null;
}
