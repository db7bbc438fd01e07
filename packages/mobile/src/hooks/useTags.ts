import { fetchTags } from '../services/tags';
import { useUserQuery } from './useUserQuery';

export const TAGS_QUERY_KEY = ['tags'];

export function useTags() {
  return useUserQuery({ queryKey: TAGS_QUERY_KEY, queryFn: fetchTags });
}
