// Replaces the subscriber's figures on Home until they sign in again.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';

export default function ExpiredSessionCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard>
      <AppText role="heading" variant="heading" color="onHero">
        {t('home.expiredTitle')}
      </AppText>
      <AppText color="onHeroSecondary">{t('home.expiredMessage')}</AppText>
      <Button
        label={t('home.signInAgain')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.l },
});
