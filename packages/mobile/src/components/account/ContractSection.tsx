// The entries that export the data, end the contract and delete the account.

import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../helpers/openLink';
import { useOperatorContacts, useSubscription } from '../../hooks/useAccount';
import ListRow from '../ListRow';
import Section from '../Section';

export default function ContractSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const terminationUrl = useOperatorContacts().data?.terminationUrl;
  const isClosed = useSubscription().data?.status === 'closed';
  return (
    <Section title={t('accounts.contractSection')}>
      <ListRow
        icon={Download}
        title={t('accounts.export.open')}
        onPress={() => navigation.navigate('ExportData')}
      />
      {!!terminationUrl && !isClosed && (
        <ListRow
          icon={ExternalLink}
          title={t('accounts.subscription.terminate')}
          subtitle={t('accounts.subscription.terminateHint')}
          onPress={() => openLink(terminationUrl)}
        />
      )}
      <ListRow
        isDestructive
        icon={UserRoundX}
        title={t('accounts.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}
