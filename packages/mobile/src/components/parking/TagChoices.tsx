// The choice cards for the tag that enters, each with its vehicle.

import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTagNumber } from '../../helpers/tagDisplay';
import type { ParkingEntry } from '../../hooks/useParkingEntry';
import type { TagOption } from '../../hooks/useTagChoice';
import { spacing } from '../../theme/theme';
import ChoiceCard from '../ChoiceCard';
import Section from '../Section';

const MOTORCYCLE_CLASS = 5;

function formatTitle({ tag, vehicle }: TagOption): string {
  return [tag.nickname ?? vehicle?.name, tag.plate].filter(Boolean).join(' · ');
}

interface TagChoicesProps {
  entry: ParkingEntry;
}

export default function TagChoices({ entry }: TagChoicesProps) {
  const { t } = useTranslation();

  function formatSubtitle({ tag, runningSession }: TagOption): string {
    if (tag.status !== 'active') return t('parking.tagInactive');
    return runningSession
      ? t('parking.tagParked', { name: runningSession.carPark.name })
      : t('parking.tagNumber', { number: formatTagNumber(tag.number) });
  }

  return (
    <Section title={t('parking.tagSection')} hasGap>
      <View role="radiogroup" style={styles.choices}>
        {entry.options.map(option => (
          <ChoiceCard
            key={option.tag.id}
            icon={
              option.tag.vehicleClass === MOTORCYCLE_CLASS ? Motorbike : Car
            }
            title={formatTitle(option)}
            subtitle={formatSubtitle(option)}
            isSelected={option.tag === entry.selectedTag}
            isDisabled={option.tag.status !== 'active' || entry.isSending}
            onPress={() => entry.selectTag(option.tag.id)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.s } });
