// A screen's safe area, top bar and footer. It does not scroll: use it for a
// virtualized list or a viewer, and Screen for everything else.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface ScreenFrameProps {
  children: ReactNode;
  /** A compact title beside the back button. */
  barTitle?: string;
  /** Icon buttons at the right of the top bar. A tab's screen has no top bar. */
  barActions?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export default function ScreenFrame({
  children,
  barTitle,
  barActions,
  footer,
}: ScreenFrameProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const frameStyle = {
    backgroundColor: colors.page,
    paddingTop: insets.top + (isTabScreen ? spacing.l : spacing.xs),
    paddingBottom: isTabScreen ? 0 : insets.bottom,
  };

  // Android draws edge to edge, so it needs the keyboard padding as iOS does.
  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {!isTabScreen && (
          <View style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
            <View style={styles.fill}>
              {!!barTitle && (
                <AppText role="heading" variant="strong" numberOfLines={2}>
                  {barTitle}
                </AppText>
              )}
            </View>
            {barActions}
          </View>
        )}
        <View style={styles.fill}>{children}</View>
        {!!footer && (
          <View style={[styles.footer, { borderTopColor: colors.hairline }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  footer: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
