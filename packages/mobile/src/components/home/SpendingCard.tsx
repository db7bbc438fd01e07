// This month's spending, on the gradient card.

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import HeroAmount from '../billing/HeroAmount';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import Touchable from '../Touchable';
import RoadBackdrop from './RoadBackdrop';

interface SpendingCardProps {
  totalCents: number | undefined;
  onPress: () => void;
}

export default function SpendingCard({
  totalCents,
  onPress,
}: SpendingCardProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <HeroCard>
        <RoadBackdrop />
        <AppText variant="label" color="onHeroSecondary">
          {t('home.spending')}
        </AppText>
        <HeroAmount cents={totalCents} />
        <View style={styles.link}>
          <AppText variant="label" color="heroAction" style={styles.linkLabel}>
            {t('home.seeConsumption')}
          </AppText>
          <Icon icon={ArrowRight} color="heroAction" size={16} />
        </View>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.m,
  },
  linkLabel: { flexShrink: 1 },
});
