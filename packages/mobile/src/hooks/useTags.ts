import { fetchTags } from '../services/tags';
import { useUserQuery } from './useUserQuery';

export function useTags() {
  return useUserQuery({ queryKey: ['tags'], queryFn: fetchTags });
}
