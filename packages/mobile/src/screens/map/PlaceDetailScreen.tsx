// Place detail: what is known about one place, and what can be done there.

import type { StaticScreenProps } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import DataCredits from '../../components/places/DataCredits';
import PlaceActions from '../../components/places/PlaceActions';
import PlaceHeader from '../../components/places/PlaceHeader';
import PlaceSections from '../../components/places/PlaceSections';
import QueryView from '../../components/QueryView';
import ScreenFrame from '../../components/ScreenFrame';
import { usePlace } from '../../hooks/usePlaces';
import { spacing } from '../../theme/theme';

type PlaceDetailScreenProps = StaticScreenProps<{ placeId: string }>;

export default function PlaceDetailScreen({ route }: PlaceDetailScreenProps) {
  const placeQuery = usePlace(route.params.placeId);

  return (
    <ScreenFrame
      footer={placeQuery.data && <PlaceActions place={placeQuery.data} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <QueryView query={placeQuery}>
          {place => (
            <>
              <PlaceHeader place={place} />
              <LastUpdatedBanner query={placeQuery} />
              <PlaceSections place={place} />
              <DataCredits kind={place.kind} />
            </>
          )}
        </QueryView>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.l,
    paddingHorizontal: spacing.l,
    paddingBottom: spacing.l,
  },
});
