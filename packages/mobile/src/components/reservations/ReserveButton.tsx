// Opens the booking form of a partner car park.

import { useNavigation } from '@react-navigation/native';
import type { ReservedPlace } from '@voiela/shared';
import Button from '../Button';

interface ReserveButtonProps {
  label: string;
  placeId: string;
  place: ReservedPlace;
}

export default function ReserveButton({
  label,
  placeId,
  place,
}: ReserveButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      onPress={() => navigation.navigate('ReserveParking', { placeId, place })}
    />
  );
}
