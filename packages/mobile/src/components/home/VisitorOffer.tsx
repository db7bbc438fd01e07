// What a visitor sees on Home: the offer, and the way to sign in.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import RoadBackdrop from './RoadBackdrop';

export default function VisitorOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <RoadBackdrop />
        <AppText role="heading" variant="title" color="onHero">
          {t('home.offerTitle')}
        </AppText>
        <AppText color="onHeroSecondary" style={styles.message}>
          {t('home.offerMessage')}
        </AppText>
        <Button
          label={t('accounts.plans.title')}
          onPress={() => navigation.navigate('Plans')}
        />
      </HeroCard>
      <Button
        variant="secondary"
        label={t('accounts.signIn.submit')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Stays clear of the backdrop's centre line.
  message: { maxWidth: '78%', marginTop: spacing.xs, marginBottom: spacing.l },
});
