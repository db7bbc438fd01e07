import { useTranslation } from 'react-i18next';
import { FORMATTERS_BY_LANGUAGE, type Formatters } from '../helpers/formatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return FORMATTERS_BY_LANGUAGE[i18n.language === 'en' ? 'en' : 'fr'];
}
