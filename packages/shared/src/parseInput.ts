import * as yup from 'yup';
import { ApiError, type FieldErrors } from './errors';

const MAX_INPUT_DEPTH = 8;

// In Unicode mode, this range matches unpaired surrogates only.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/**
 * Rejects what later layers cannot process: text that PostgreSQL cannot store,
 * deep nesting, and keys that shadow Object.prototype members (yup throws).
 */
function assertSafeInput(value: unknown, path: string[]): void {
  const field = path.join('.');
  const createError = (reason: string) =>
    new ApiError('invalid_request', `${field} ${reason}.`, {
      [field]: 'invalid',
    });

  if (path.length > MAX_INPUT_DEPTH) {
    throw createError(`exceeds the nesting limit of ${MAX_INPUT_DEPTH}`);
  }
  if (typeof value === 'string') {
    if (value.includes('\0') || LONE_SURROGATE_PATTERN.test(value)) {
      throw createError('contains NUL or an unpaired surrogate');
    }
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      if (key in Object.prototype) throw createError(`has reserved key ${key}`);
      assertSafeInput(child, [...path, key]);
    }
  }
}

function toApiError(validationError: yup.ValidationError): ApiError {
  const fields: FieldErrors = {};
  for (const { path, message } of validationError.inner) {
    fields[path || 'body'] ??= message;
  }
  const summary = Object.entries(fields)
    .map(([path, code]) => `${path} (${code})`)
    .join(', ');
  return new ApiError('invalid_request', `Invalid fields: ${summary}.`, fields);
}

/** Casts untrusted `input` with `schema`, or throws `invalid_request`. */
export function parseInput<Output>(
  schema: yup.Schema<Output>,
  input: unknown
): Output {
  assertSafeInput(input, []);
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    if (yup.ValidationError.isError(error)) throw toApiError(error);
    // yup's string transforms throw TypeError on an array or object value.
    if (error instanceof TypeError) {
      throw new ApiError('invalid_request', 'A field has the wrong JSON type.');
    }
    throw error;
  }
}

/** Like parseInput, but treats an empty parameter (`?tagId=`) as absent. */
export function parseQuery<Output>(
  schema: yup.Schema<Output>,
  query: object
): Output {
  const entries = Object.entries(query).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(entries));
}
