// An empty or error state that is compact enough for the half-height sheet.

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Button from '../Button';

interface SheetNoticeProps {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export default function SheetNotice({
  title,
  message,
  action,
}: SheetNoticeProps) {
  useAnnouncement(title);
  return (
    <View style={styles.notice}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="secondary">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.xs, paddingTop: spacing.xs },
  action: { marginTop: spacing.s },
});
