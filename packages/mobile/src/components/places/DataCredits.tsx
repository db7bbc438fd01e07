// Credits the open data behind one kind of place.

import { DATA_CREDITS, type PlaceKind } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';

interface DataCreditsProps {
  kind: PlaceKind;
}

export default function DataCredits({ kind }: DataCreditsProps) {
  const { t } = useTranslation();
  const sources = DATA_CREDITS.filter(({ placeKinds }) =>
    placeKinds.includes(kind)
  ).map(({ publisher, license }) => `${publisher} (${license})`);
  // OCPI locations come from their own networks, under no open licence.
  if (kind === 'ev') sources.push(t('places.ev.networks'));
  if (sources.length === 0) return null;

  return (
    <AppText variant="caption" color="secondary" style={styles.credits}>
      {t('places.credits', { sources: sources.join(', ') })}
    </AppText>
  );
}

const styles = StyleSheet.create({ credits: { paddingTop: spacing.m } });
