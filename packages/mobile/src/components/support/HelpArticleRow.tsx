// A question that expands to show its answer.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface HelpArticleRowProps {
  question: string;
  answer: string;
}

export default function HelpArticleRow({
  question,
  answer,
}: HelpArticleRowProps) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.row, { borderBottomColor: colors.hairline }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText color={isExpanded ? 'action' : 'text'} style={styles.question}>
          {question}
        </AppText>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color={isExpanded ? 'action' : 'secondary'}
          size={18}
        />
      </Touchable>
      {isExpanded && (
        <AppText selectable color="secondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth },
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
  },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.l },
});
