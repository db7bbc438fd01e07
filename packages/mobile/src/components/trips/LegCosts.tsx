// The tolls and energy of one way of a trip.

import { sumTripLegs, type TripPlan } from '@voiela/shared';
import Fuel from 'lucide-react-native/icons/fuel';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { formatFuelPrice } from '../../helpers/placeFormatters';
import { getEnergyUnit } from '../../helpers/tripDisplay';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import Section from '../Section';
import CostRow from './CostRow';
import TollSectionLine from './TollSectionLine';

interface LegCostsProps {
  title: string;
  leg: TripPlan;
  onPriceEdit?: () => void;
}

export default function LegCosts({ title, leg, onPriceEdit }: LegCostsProps) {
  const { t } = useTranslation();
  const { formatToll, formatMoney, formatNumber, formatDate, language } =
    useTripFormatters();
  const { vehicleClass, fuel, consumptionPer100 } = leg.vehicle;
  const isElectric = fuel === 'electric';

  const tollDetails = [
    t('trips.costs.vehicleClass', { vehicleClass }),
    leg.tariffDate &&
      t('trips.costs.tariffDate', { date: formatDate(leg.tariffDate) }),
  ];
  const energyDetails = [
    t('trips.costs.quantityAtPrice', {
      quantity: formatNumber((leg.distanceKm * consumptionPer100) / 100, 1),
      unit: getEnergyUnit(fuel),
      price: formatFuelPrice(leg.unitPriceMilliEuro, language),
    }),
    t(`trips.costs.priceSources.${leg.unitPriceSource}`),
  ];

  return (
    <Section title={title}>
      <CostRow
        icon={Ticket}
        title={t('trips.costs.tolls')}
        details={tollDetails.filter(Boolean).join(' · ')}
        amount={formatToll(sumTripLegs([leg]))}
      />
      {leg.tollSections.map((section, index) => (
        <TollSectionLine key={index} section={section} />
      ))}
      <CostRow
        icon={isElectric ? Zap : Fuel}
        title={t(isElectric ? 'trips.costs.energy' : 'trips.costs.fuel')}
        details={energyDetails.join(' · ')}
        amount={formatMoney(leg.energyCostCents)}
        onEdit={onPriceEdit}
      />
    </Section>
  );
}
