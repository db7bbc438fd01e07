// The access code, large enough to read at arm's length.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../AppText';
import HeroCard from '../HeroCard';

// A longer code does not fit a small phone at the largest size.
const MAX_SHORT_CODE_LENGTH = 6;

interface AccessCodeCardProps {
  accessCode: string;
}

export default function AccessCodeCard({ accessCode }: AccessCodeCardProps) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <AppText variant="label" color="onHeroSecondary">
        {t('reservations.accessCode')}
      </AppText>
      <AppText
        selectable
        isNumeric
        maxFontSizeMultiplier={1}
        testID="access-code"
        variant="title"
        color="onHero"
        aria-label={[...accessCode].join(' ')}
        style={accessCode.length <= MAX_SHORT_CODE_LENGTH && styles.shortCode}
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
  shortCode: { fontSize: 48, lineHeight: 60, letterSpacing: 6 },
});
