import type { HelpArticle, ListResponse } from '@voiela/shared';
import { executeRequest } from './transport';

export async function fetchHelpArticles(): Promise<HelpArticle[]> {
  return (await executeRequest<ListResponse<HelpArticle>>({ url: '/help' }))
    .items;
}
