// Marks a charge as business. It moves at once, and moves back if the save fails.

import type { Charge } from '@voiela/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useSaveBusinessFlag } from '../../hooks/useConsumption';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import ErrorBanner from '../ErrorBanner';
import Icon from '../Icon';

interface BusinessSwitchProps {
  month: string;
  charge: Charge;
}

export default function BusinessSwitch({ month, charge }: BusinessSwitchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mutation = useSaveBusinessFlag(month, charge.id);
  const label = t('billing.charge.business');

  return (
    <>
      <Card style={styles.card}>
        <Icon icon={Briefcase} color="secondary" />
        <View style={styles.body}>
          <AppText>{label}</AppText>
          <AppText variant="caption" color="secondary">
            {t('billing.charge.businessHint')}
          </AppText>
        </View>
        <Switch
          aria-label={label}
          value={mutation.isPending ? mutation.variables : charge.isBusiness}
          onValueChange={isBusiness => mutation.mutate(isBusiness)}
          trackColor={{ false: colors.secondary, true: colors.action }}
          thumbColor={colors.onHero}
        />
      </Card>
      <ErrorBanner error={mutation.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  body: { flex: 1, gap: 2 },
});
