// One toll section with its price, or a note that it has none.

import type { TollSection } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import SplitRow from '../SplitRow';

interface TollSectionLineProps {
  section: TollSection;
}

export default function TollSectionLine({
  section: { name, amountCents },
}: TollSectionLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const price =
    amountCents === null ? (
      <AppText variant="label" color="warning">
        {t('trips.costs.sectionUnpriced')}
      </AppText>
    ) : (
      <AppText variant="label" color="secondary" isNumeric>
        {formatMoney(amountCents)}
      </AppText>
    );

  return (
    <SplitRow
      trailing={price}
      accessible
      style={[styles.line, { borderLeftColor: colors.hairline }]}
    >
      <AppText variant="label" color="secondary">
        {name || t('trips.costs.unnamedSection')}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  line: {
    marginLeft: 10,
    paddingLeft: 22,
    paddingVertical: spacing.s,
    borderLeftWidth: 2,
  },
});
