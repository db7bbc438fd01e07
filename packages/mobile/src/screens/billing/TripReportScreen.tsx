// Chooses the range, filters and format of a trip report, then opens it.

import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { REPORT_FORMATS } from '@voiela/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import TagFilter from '../../components/billing/TagFilter';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import ChoiceCard from '../../components/ChoiceCard';
import DateField from '../../components/DateField';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { buildReportParams } from '../../helpers/billingFiles';
import { useReportForm } from '../../hooks/useReportForm';

const ICON_BY_FORMAT = { pdf: FileText, csv: FileSpreadsheet };

export default function TripReportScreen({
  route,
}: StaticScreenProps<{ month: string; tagId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, updateQuery, setFirstDay, setLastDay } = useReportForm(
    route.params.month,
    route.params.tagId
  );
  const title = t('billing.report.title');

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('billing.report.download')}
          onPress={() =>
            navigation.navigate('Document', buildReportParams(title, query))
          }
        />
      }
    >
      <AppText color="secondary">{t('billing.report.intro')}</AppText>
      <Section title={t('billing.report.period')}>
        <DateField
          mode="date"
          title={t('billing.report.from')}
          value={new Date(query.from)}
          onChange={setFirstDay}
        />
        <DateField
          mode="date"
          title={t('billing.report.to')}
          value={new Date(query.to)}
          onChange={setLastDay}
        />
      </Section>
      <Section title={t('billing.report.charges')} hasGap>
        <ChipRow>
          <Chip
            label={t('billing.report.allCharges')}
            isSelected={!query.businessOnly}
            onPress={() => updateQuery({ businessOnly: false })}
          />
          <Chip
            icon={Briefcase}
            label={t('billing.report.businessOnly')}
            isSelected={query.businessOnly}
            onPress={() => updateQuery({ businessOnly: true })}
          />
        </ChipRow>
        <TagFilter
          tagId={query.tagId}
          onChange={tagId => updateQuery({ tagId })}
        />
      </Section>
      <Section title={t('billing.report.format')} hasGap>
        {REPORT_FORMATS.map(format => (
          <ChoiceCard
            key={format}
            icon={ICON_BY_FORMAT[format]}
            title={format.toUpperCase()}
            subtitle={t(`billing.report.formatHint.${format}`)}
            isSelected={query.format === format}
            onPress={() => updateQuery({ format })}
          />
        ))}
      </Section>
    </Screen>
  );
}
