// Opens the entry screen of a car park whose barrier the app can open.

import { useNavigation } from '@react-navigation/native';
import type { CarParkPlace } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import Button from '../Button';

interface StartSessionButtonProps {
  carPark: CarParkPlace;
}

export default function StartSessionButton({
  carPark,
}: StartSessionButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('parking.startSession')}
      onPress={() => navigation.navigate('ParkingEntry', { carPark })}
    />
  );
}
