// A hairline row: icon, title, secondary line, value and chevron.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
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
  const rowStyle = [styles.row, { borderBottomColor: colors.hairline }];
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'error' : 'secondary'} />
      )}
      <View style={styles.body}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {!!value && (
        <AppText color="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {!!amount && (
        <AppText
          variant="strong"
          color={isAmountStruck ? 'secondary' : 'text'}
          isNumeric
          style={[styles.value, isAmountStruck && styles.struck]}
        >
          {amount}
        </AppText>
      )}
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
  body: { flex: 1, gap: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});
