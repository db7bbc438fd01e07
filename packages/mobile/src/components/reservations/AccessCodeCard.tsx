// The access code, large enough to read at arm's length.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import HeroCard from '../HeroCard';

interface AccessCodeCardProps {
  accessCode: string;
}

export default function AccessCodeCard({ accessCode }: AccessCodeCardProps) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <AppText variant="section" color="onHeroSecondary">
        {t('reservations.accessCode')}
      </AppText>
      <AppText
        selectable
        isNumeric
        testID="access-code"
        variant="hero"
        color="onHero"
        aria-label={[...accessCode].join(' ')}
        style={styles.code}
      >
        {accessCode}
      </AppText>
      <AppText variant="caption" color="onHeroSecondary">
        {t('reservations.accessCodeHint')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 48, lineHeight: 60, letterSpacing: 6 },
});
