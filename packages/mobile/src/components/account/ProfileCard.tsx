// The subscriber's identity and contact details. It opens Edit profile.

import { useNavigation } from '@react-navigation/native';
import { formatPhone, type User } from '@voiela/shared';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconButton from '../IconButton';

const AVATAR_SIZE = 52;

interface ProfileCardProps {
  user: User;
}

export default function ProfileCard({ user }: ProfileCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const names = [user.firstName, user.lastName];
  const initials = names.map(name => Array.from(name)[0]).join('');
  const { line1, postcode, city } = user.address;
  const contacts = [
    { name: 'email', icon: Mail, text: user.email },
    {
      name: 'phone',
      icon: Phone,
      text: user.phone
        ? formatPhone(user.phone)
        : t('accounts.profile.noPhone'),
    },
    { name: 'address', icon: MapPin, text: `${line1}\n${postcode} ${city}` },
  ];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.header]}>
        {!isLargeText && (
          <View
            aria-hidden
            style={[styles.avatar, { backgroundColor: colors.action }]}
          >
            <AppText
              variant="heading"
              color="onAction"
              maxFontSizeMultiplier={1}
            >
              {initials.toUpperCase()}
            </AppText>
          </View>
        )}
        <View style={styles.body}>
          <AppText variant="heading">{names.join(' ')}</AppText>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.7}
          >
            {t('accounts.profile.customerRef', { reference: user.customerRef })}
          </AppText>
        </View>
        <IconButton
          icon={Pencil}
          label={t('accounts.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      {contacts.map(({ name, icon, text }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} color="secondary" size={18} />
          <AppText style={styles.body}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  header: { marginBottom: spacing.s, marginRight: -spacing.s },
  body: { flex: 1, minWidth: 0 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
