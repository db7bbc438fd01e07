// Fills the map's sheet with the places that share one spot.

import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceResult } from '../../helpers/placeSearch';
import { useBackHandler } from '../../hooks/useBackHandler';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PlaceRow from './PlaceRow';

interface PlaceGroupProps {
  results: PlaceResult[];
  onPlacePress: (placeId: string) => void;
  onClose: () => void;
}

export default function PlaceGroup({
  results,
  onPlacePress,
  onClose,
}: PlaceGroupProps) {
  const { t } = useTranslation();
  useBackHandler(true, onClose);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('places.search.sameSpot', { count: results.length })}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <BottomSheetScrollView contentContainerStyle={styles.rows}>
        {results.map(result => (
          <PlaceRow key={result.id} result={result} onPress={onPlacePress} />
        ))}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  rows: { paddingHorizontal: spacing.l, paddingBottom: spacing.xl },
});
