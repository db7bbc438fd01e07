import type { PlaceKind } from '@voiela/shared';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Zap from 'lucide-react-native/icons/zap';

export const ICON_BY_PLACE_KIND: Record<PlaceKind, LucideIcon> = {
  car_park: SquareParking,
  partner_parking: CalendarCheck,
  ev: Zap,
  fuel: Fuel,
  car_wash: Droplets,
};
