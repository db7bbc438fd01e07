// Replaces a crashed screen, with Retry and a way back.

import { NavigationContext } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { use } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import Button from './Button';
import EmptyState from './EmptyState';

export default function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Undefined for the root boundary, which is outside the navigator.
  const navigation = use(NavigationContext);
  return (
    <View style={[styles.container, { backgroundColor: colors.page }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
      {navigation?.canGoBack() && (
        <Button
          variant="plain"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
