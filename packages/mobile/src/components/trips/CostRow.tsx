// One line of a trip's cost. With onEdit, it is a button that shows a pencil.

import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import SplitRow from '../SplitRow';
import Touchable from '../Touchable';

interface CostRowProps {
  icon: LucideIcon;
  title: string;
  details: string;
  amount: string;
  onEdit?: () => void;
}

export default function CostRow({
  icon,
  title,
  details,
  amount,
  onEdit,
}: CostRowProps) {
  const content = (
    <>
      <Icon icon={icon} color="secondary" />
      <View style={styles.fill}>
        <SplitRow
          trailing={
            <AppText variant="strong" isNumeric>
              {amount}
            </AppText>
          }
        >
          <AppText>{title}</AppText>
        </SplitRow>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color={onEdit ? 'action' : 'secondary'}
            style={styles.details}
          >
            {details}
          </AppText>
          {onEdit && <Icon icon={Pencil} color="action" size={14} />}
        </View>
      </View>
    </>
  );
  if (!onEdit) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onEdit()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.m,
    paddingTop: spacing.m,
    paddingBottom: spacing.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  fill: { flex: 1 },
  details: { flexShrink: 1 },
});
