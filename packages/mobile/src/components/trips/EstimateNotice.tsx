// Says that a plan without a vehicle is an estimate, and leads to adding one.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function EstimateNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('VehicleForm')}
      style={styles.notice}
    >
      <AppText variant="caption" color="secondary">
        {t('trips.plan.estimateNotice')}
      </AppText>
      <AppText variant="label" color="action">
        {t('trips.vehicles.add')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { flexShrink: 1, justifyContent: 'center', paddingLeft: spacing.xs },
});
