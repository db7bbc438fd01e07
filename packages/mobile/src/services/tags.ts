import type { ListResponse, Tag, TagUpdateRequest } from '@voiela/shared';
import { sendRequest } from './http';

export async function fetchTags(): Promise<Tag[]> {
  return (await sendRequest<ListResponse<Tag>>({ url: '/tags' })).items;
}

export function updateTag(tagId: string, data: TagUpdateRequest): Promise<Tag> {
  return sendRequest({ method: 'PATCH', url: `/tags/${tagId}`, data });
}

export function declareTagLost(tagId: string): Promise<Tag> {
  return sendRequest({ method: 'POST', url: `/tags/${tagId}/lost` });
}
