import type { AxiosRequestConfig, AxiosResponse } from 'axios';

const MAX_RESPONSE_BYTES = 64 * 1024;

/** Calls an external API. It follows no redirect, so `key` goes to `url` only. */
export async function sendBearerRequest(
  { url, key }: { url: string; key: string },
  request: AxiosRequestConfig
): Promise<AxiosResponse<unknown>> {
  const { default: axios } = await import('axios');
  return axios.request<unknown>({
    maxContentLength: MAX_RESPONSE_BYTES,
    ...request,
    baseURL: url,
    headers: { Authorization: `Bearer ${key}` },
    maxRedirects: 0,
  });
}
