// Dials customer service. It is absent until the operator's number is known.

import { formatPhone } from '@voiela/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dialPhoneNumber } from '../../helpers/openLink';
import { useOperatorContacts } from '../../hooks/useAccount';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

export default function CallSupportCard() {
  const { t } = useTranslation();
  const phone = useOperatorContacts().data?.supportPhone;
  if (!phone) return null;
  return (
    <Card onPress={() => dialPhoneNumber(phone)} style={styles.card}>
      <Icon icon={Phone} color="action" />
      <View style={styles.body}>
        <AppText variant="strong">{t('support.contact.call')}</AppText>
        <AppText variant="caption" color="secondary">
          {formatPhone(phone)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
  },
  body: { flex: 1 },
});
