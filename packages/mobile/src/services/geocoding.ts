import type { Coordinates, GeocodeResult, ListResponse } from '@voiela/shared';
import { sendRequest } from './http';

export async function fetchGeocodeResults(
  text: string,
  near: Coordinates | undefined,
  signal: AbortSignal
): Promise<GeocodeResult[]> {
  const response = await sendRequest<ListResponse<GeocodeResult>>({
    url: '/geocode',
    params: { q: text, ...near },
    signal,
  });
  return response.items;
}
