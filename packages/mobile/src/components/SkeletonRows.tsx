// Placeholder rows, shown while a list loads for the first time.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { radii, spacing } from '../theme/theme';

interface SkeletonRowsProps {
  rowCount?: number;
}

export default function SkeletonRows({ rowCount = 4 }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const fillStyle = { backgroundColor: useTheme().colors.inset };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.title, fillStyle]} />
          <View style={[styles.subtitle, fillStyle]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.s, paddingVertical: spacing.l },
  title: { width: '70%', height: 16, borderRadius: radii.s },
  subtitle: { width: '40%', height: 12, borderRadius: radii.s },
});
