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
  )
    .map(({ publisher, license }) => `${publisher} (${license})`)
    .join(', ');
  if (sources === '') return null;

  return (
    <AppText variant="caption" color="secondary" style={styles.credits}>
      {t('places.credits', { sources })}
    </AppText>
  );
}

const styles = StyleSheet.create({ credits: { paddingTop: spacing.m } });
