// The menu's rows for help, contact and the user's tickets.

import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useUnsentTickets } from '../../hooks/useTickets';
import ListRow from '../ListRow';
import Section from '../Section';
import StatusLabel from '../StatusLabel';

export default function SupportSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedCount = useUnsentTickets().filter(
    ({ state }) => state === 'failed'
  ).length;
  return (
    <Section title={t('menu.support')}>
      <ListRow
        icon={LifeBuoy}
        title={t('support.help.title')}
        onPress={() => navigation.navigate('Help')}
      />
      <ListRow
        icon={MessageSquareText}
        title={t('support.contact.title')}
        onPress={() => navigation.navigate('Contact')}
      />
      <ListRow
        icon={Inbox}
        title={t('support.tickets.title')}
        onPress={() => navigation.navigate('Tickets')}
      >
        {failedCount > 0 && (
          <StatusLabel
            tone="error"
            label={t('menu.failedTickets', { count: failedCount })}
          />
        )}
      </ListRow>
    </Section>
  );
}
