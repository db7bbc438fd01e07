// A station's services, as a wrapping row of labels.

import type { FuelService } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Section from '../Section';

interface FuelServiceSectionProps {
  services: FuelService[];
}

export default function FuelServiceSection({
  services,
}: FuelServiceSectionProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (services.length === 0) return null;

  return (
    <Section title={t('places.fuel.services')} hasGap>
      <View style={styles.services}>
        {services.map(service => (
          <View
            key={service}
            style={[styles.service, { backgroundColor: colors.inset }]}
          >
            <AppText variant="label">{t(`places.services.${service}`)}</AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  services: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  service: {
    maxWidth: '100%',
    paddingHorizontal: spacing.m,
    paddingVertical: 6,
    borderRadius: radii.s,
  },
});
