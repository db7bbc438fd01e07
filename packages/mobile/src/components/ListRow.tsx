// A hairline row: icon, title, secondary line, value and chevron.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import SplitRow from './SplitRow';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Secondary text on the right, such as a setting's value. */
  value?: string;
  /** An emphasised figure on the right. */
  amount?: string;
  /** Strikes through an amount that does not count. */
  isAmountStruck?: boolean;
  /** Rendered under the subtitle, such as a StatusLabel. */
  children?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  value,
  amount,
  isAmountStruck = false,
  children,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const valueStyle = !isLargeText && styles.value;
  const rowStyle = [styles.row, { borderBottomColor: colors.hairline }];
  const trailing = !!(value || amount) && (
    <>
      {!!value && (
        <AppText color="secondary" style={valueStyle}>
          {value}
        </AppText>
      )}
      {!!amount && (
        <AppText
          variant="strong"
          color={isAmountStruck ? 'secondary' : 'text'}
          isNumeric
          style={[valueStyle, isAmountStruck && styles.struck]}
        >
          {amount}
        </AppText>
      )}
    </>
  );
  const content = (
    <>
      {icon && !isLargeText && (
        <Icon icon={icon} color={isDestructive ? 'error' : 'secondary'} />
      )}
      <SplitRow trailing={trailing} style={styles.body}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </SplitRow>
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
      {!isDestructive && (
        <Icon icon={ChevronRight} color="secondary" size={18} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: { flex: 1 },
  value: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});
