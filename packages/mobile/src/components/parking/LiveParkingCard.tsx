// A session's status, timer and cost. It opens the session's screen.

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import {
  formatTimer,
  getParkingPhase,
  TONE_BY_PHASE,
} from '../../helpers/parkingDisplay';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { useStayMeter } from '../../hooks/useParkingSessions';
import type { TrackedSession } from '../../stores/parkingStore';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import StatusLabel from '../StatusLabel';

interface LiveParkingCardProps {
  tracked: TrackedSession;
}

export default function LiveParkingCard({ tracked }: LiveParkingCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { session } = tracked;
  const { durationMs, costCents } = useStayMeter(session);
  const phase = getParkingPhase(tracked);

  return (
    <Card
      style={[
        styles.card,
        phase !== 'closed' && { borderColor: colors.action },
      ]}
      onPress={() =>
        navigation.navigate('ParkingSession', { sessionId: session.id })
      }
    >
      <View style={styles.body}>
        <StatusLabel
          label={t(`parking.phases.${phase}`)}
          tone={TONE_BY_PHASE[phase]}
        />
        {phase !== 'entry_failed' && (
          <View style={styles.figures}>
            <AppText role="timer" variant="heading" isNumeric>
              {formatTimer(durationMs)}
            </AppText>
            <AppText variant="heading" isNumeric>
              {formatMoney(costCents)}
            </AppText>
          </View>
        )}
        <AppText variant="caption" color="secondary">
          {toDisplayCase(session.carPark.name)} · {session.plate}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="secondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  body: { flex: 1, gap: spacing.xs },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
});
