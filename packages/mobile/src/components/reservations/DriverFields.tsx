// The vehicle of a booking, as a choice or a typed plate, and a visitor's email.

import Car from 'lucide-react-native/icons/car';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMAIL_INPUT_PROPS, buildNextKeyProps } from '../../helpers/inputProps';
import type { ReservationForm } from '../../hooks/useReservationForm';
import { spacing } from '../../theme/theme';
import ChoiceCard from '../ChoiceCard';
import FormField from '../FormField';
import Section from '../Section';

interface DriverFieldsProps {
  form: ReservationForm;
}

export default function DriverFields({ form }: DriverFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      {form.plateOptions.length > 0 && (
        <Section title={t('reservations.vehicle')} hasGap>
          <View
            role="radiogroup"
            aria-label={t('reservations.vehicle')}
            style={styles.choices}
          >
            {form.plateOptions.map(({ plate, name }) => (
              <ChoiceCard
                key={plate}
                icon={Car}
                title={name ? `${name} · ${plate}` : plate}
                isSelected={plate === form.selectedPlate}
                onPress={() => form.selectPlate(plate)}
              />
            ))}
            <ChoiceCard
              icon={Pencil}
              title={t('reservations.otherVehicle')}
              isSelected={!form.selectedPlate}
              onPress={() => form.selectPlate('')}
            />
          </View>
        </Section>
      )}
      {!form.selectedPlate && (
        <FormField
          control={form.control}
          name="plate"
          label={t('reservations.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
          // Otherwise, tags that load late would replace the typed plate.
          onFocus={() => form.selectPlate('')}
          {...(form.isEmailRequired &&
            buildNextKeyProps(() => form.setFocus('email')))}
        />
      )}
      {form.isEmailRequired && (
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('reservations.email')}
          hint={t('reservations.emailHint')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.s } });
