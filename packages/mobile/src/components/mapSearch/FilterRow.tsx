// The filters of the selected category.

import { useTranslation } from 'react-i18next';
import { getFilterOptions } from '../../helpers/placeFilterOptions';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapSearch } from '../../hooks/useMapSearch';
import ChipRow from '../ChipRow';
import FilterChip from './FilterChip';

interface FilterRowProps {
  search: MapSearch;
}

export default function FilterRow({
  search: { kind, filters, grade, changeFilters },
}: FilterRowProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const options = getFilterOptions(kind, { t, language, filters, grade });
  if (options.length === 0) return null;

  return (
    <ChipRow>
      {options.map(({ label, isSelected, changes }) => (
        <FilterChip
          key={label}
          label={label}
          isSelected={isSelected}
          onPress={() => changeFilters(changes)}
        />
      ))}
    </ChipRow>
  );
}
