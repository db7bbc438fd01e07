// A parking session before the barrier: the tag, the terms and Enter.

import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { toCarParkSnapshot, type CarParkPlace } from '@voiela/shared';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import CarParkTerms from '../../components/parking/CarParkTerms';
import EntryControls from '../../components/parking/EntryControls';
import LiveParkingCards from '../../components/parking/LiveParkingCards';
import TagChoices from '../../components/parking/TagChoices';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useParkingEntry } from '../../hooks/useParkingEntry';
import { useTags } from '../../hooks/useTags';
import { spacing } from '../../theme/theme';

type ParkingEntryScreenProps = StaticScreenProps<{ carPark: CarParkPlace }>;

export default function ParkingEntryScreen({ route }: ParkingEntryScreenProps) {
  const navigation = useNavigation();
  const tagsQuery = useTags();
  const entry = useParkingEntry(route.params.carPark, tagsQuery.data ?? []);
  const carPark = toCarParkSnapshot(route.params.carPark);

  const sessionId = entry.enteredSessionId;
  useEffect(() => {
    if (!sessionId) return;
    navigation.dispatch(
      StackActions.replace('ParkingSession', { sessionId, isAfterEntry: true })
    );
  }, [navigation, sessionId]);

  return (
    <Screen
      title={toDisplayCase(carPark.name)}
      footer={
        tagsQuery.data && <EntryControls entry={entry} carPark={carPark} />
      }
    >
      {!!carPark.address && (
        <AppText color="secondary" style={styles.address}>
          {toDisplayCase(carPark.address)}
        </AppText>
      )}
      <LiveParkingCards isRunningOnly />
      <QueryView query={tagsQuery}>
        {() => <TagChoices entry={entry} />}
      </QueryView>
      <CarParkTerms carPark={carPark} />
    </Screen>
  );
}

const styles = StyleSheet.create({ address: { marginTop: -spacing.m } });
