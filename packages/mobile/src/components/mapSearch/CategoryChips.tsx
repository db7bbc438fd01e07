// The five categories. The row scrolls to keep the selected one in view.

import { PLACE_KINDS, type PlaceKind } from '@voiela/shared';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import { ICON_BY_PLACE_KIND } from '../places/placeIcons';

interface CategoryChipsProps {
  selectedKind: PlaceKind;
  onKindChange: (kind: PlaceKind) => void;
}

export default function CategoryChips({
  selectedKind,
  onKindChange,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  const rowRef = useRef<ComponentRef<typeof ChipRow>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const maxOffset = Math.max(0, contentWidth - useWindowDimensions().width);
  const offset =
    (maxOffset * PLACE_KINDS.indexOf(selectedKind)) / (PLACE_KINDS.length - 1);

  useEffect(() => {
    rowRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ChipRow ref={rowRef} onContentSizeChange={width => setContentWidth(width)}>
      {PLACE_KINDS.map(kind => (
        <Chip
          key={kind}
          icon={ICON_BY_PLACE_KIND[kind]}
          label={t(`places.categories.${kind}`)}
          isSelected={kind === selectedKind}
          onPress={() => onKindChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
