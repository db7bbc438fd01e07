// The large amount of a gradient card. An unknown amount is a dash, never 0.

import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

interface HeroAmountProps {
  cents: number | undefined;
}

export default function HeroAmount({ cents }: HeroAmountProps) {
  const { formatMoney } = useFormatters();
  return (
    <AppText
      variant="hero"
      color="onHero"
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {cents === undefined ? '—' : formatMoney(cents)}
    </AppText>
  );
}
