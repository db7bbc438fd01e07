// Chooses a trip's origin or destination: an address, or the user's position.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import type { EndpointName, TripEndpoints } from '../../hooks/useTripEndpoints';
import ListRow from '../ListRow';
import DestinationPicker from '../map/DestinationPicker';
import PositionFailureBanner from '../mapSearch/PositionFailureBanner';

interface EndpointPickerProps {
  name: EndpointName;
  endpoints: TripEndpoints;
}

export default function EndpointPicker({
  name,
  endpoints,
}: EndpointPickerProps) {
  const { t } = useTranslation();
  return (
    <DestinationPicker
      key={name}
      label={t(`trips.plan.search.${name}`)}
      near={endpoints.origin}
      onSelect={result =>
        endpoints.selectEndpoint({
          ...result,
          label: result.kind === 'town' ? result.name : result.label,
        })
      }
      onCancel={() => endpoints.editEndpoint(undefined)}
    >
      {endpoints.positionFailure && (
        <PositionFailureBanner failure={endpoints.positionFailure} />
      )}
      <ListRow
        icon={LocateFixed}
        title={t('trips.plan.myPosition')}
        value={endpoints.isLocating ? t('common.loading') : undefined}
        onPress={endpoints.selectUserPosition}
      />
    </DestinationPicker>
  );
}
