// A radio group of choice cards with a title and an optional icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import ChoiceCard from './ChoiceCard';

interface ChoiceListProps<Value extends string> {
  values: readonly Value[];
  selectedValue: Value;
  getTitle: (value: Value) => string;
  iconByValue?: Record<Value, LucideIcon>;
  onSelect: (value: Value) => void;
}

export default function ChoiceList<Value extends string>({
  values,
  selectedValue,
  getTitle,
  iconByValue,
  onSelect,
}: ChoiceListProps<Value>) {
  return (
    <View role="radiogroup" style={styles.list}>
      {values.map(value => (
        <ChoiceCard
          key={value}
          title={getTitle(value)}
          icon={iconByValue?.[value]}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.s } });
