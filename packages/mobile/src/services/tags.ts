import type { ListResponse, Tag } from '@voiela/shared';
import { sendRequest } from './http';

export async function fetchTags(): Promise<Tag[]> {
  return (await sendRequest<ListResponse<Tag>>({ url: '/tags' })).items;
}
