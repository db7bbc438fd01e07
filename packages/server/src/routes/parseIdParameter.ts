import { ApiError, uuidSchema } from '@voiela/shared';

/** Returns a path's UUID. A malformed one identifies no object, so it is a 404. */
export function parseIdParameter(value: string): string {
  if (!uuidSchema.isValidSync(value)) {
    throw new ApiError('not_found', 'The id in the path is not a UUID.');
  }
  return value.toLowerCase();
}
