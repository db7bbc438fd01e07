// Fills an expanded MapSheet while the user chooses an address.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { Coordinates, GeocodeResult } from '@voiela/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDestinationSearch } from '../../hooks/useDestinationSearch';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { spacing } from '../../theme/theme';
import DestinationField from './DestinationField';
import DestinationResults from './DestinationResults';

interface DestinationPickerProps {
  /** The search field's label and placeholder. */
  label: string;
  /** Ranks results near this position first. */
  near?: Coordinates;
  onSelect: (destination: GeocodeResult) => void;
  onCancel: () => void;
  /** Shown above the recent searches, such as a banner or a "My position" row. */
  children?: ReactNode;
}

export default function DestinationPicker({
  label,
  near,
  onSelect,
  onCancel,
  children,
}: DestinationPickerProps) {
  const search = useDestinationSearch({ near, onSelect });
  // Android draws edge to edge, so the keyboard covers the sheet as on iOS.
  const marginBottom = useKeyboardHeight() + useSafeAreaInsets().bottom;

  return (
    <>
      <DestinationField search={search} label={label} onCancel={onCancel} />
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View style={[styles.content, { marginBottom }]}>
          {!search.hasQuery && children}
          <View>
            <DestinationResults search={search} />
          </View>
        </View>
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.m,
    paddingTop: spacing.m,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.xxl,
  },
});
