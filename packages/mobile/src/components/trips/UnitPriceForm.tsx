// Replaces the price of fuel or electricity with the user's own.

import { yupResolver } from '@hookform/resolvers/yup';
import {
  decimalSchema,
  MAX_UNIT_PRICE_MILLI_EURO,
  type TripPlan,
} from '@voiela/shared';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { getEnergyUnit } from '../../helpers/tripDisplay';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Button from '../Button';
import FormField from '../FormField';
import SheetScrollView from './SheetScrollView';

// The form holds the price as typed; the schema casts it to a number.
const resolver = yupResolver(
  yup.object({
    priceEuros: decimalSchema
      .required()
      .min(0)
      .max(MAX_UNIT_PRICE_MILLI_EURO / 1000),
  })
) as Resolver<{ priceEuros: string | number }, unknown, { priceEuros: number }>;

interface UnitPriceFormProps {
  leg: TripPlan;
  /** Called with undefined to restore the suggested price. */
  onSubmit: (priceMilliEuro: number | undefined) => void;
  onCancel: () => void;
}

export default function UnitPriceForm({
  leg,
  onSubmit,
  onCancel,
}: UnitPriceFormProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: {
      priceEuros: formatNumber(leg.unitPriceMilliEuro / 1000, 3),
    },
  });
  const submitForm = () =>
    void handleSubmit(({ priceEuros }) =>
      onSubmit(Math.round(priceEuros * 1000))
    )();

  return (
    <SheetScrollView>
      <AppText role="heading" variant="heading">
        {t('trips.price.title')}
      </AppText>
      <FormField
        autoFocus
        selectTextOnFocus
        control={control}
        name="priceEuros"
        label={t('trips.price.label', {
          unit: getEnergyUnit(leg.vehicle.fuel),
        })}
        inputMode="decimal"
        onSubmitEditing={submitForm}
      />
      <Button label={t('trips.price.apply')} onPress={submitForm} />
      {leg.unitPriceSource === 'user' && (
        <Button
          variant="secondary"
          label={t('trips.price.reset')}
          onPress={() => onSubmit(undefined)}
        />
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
    </SheetScrollView>
  );
}
