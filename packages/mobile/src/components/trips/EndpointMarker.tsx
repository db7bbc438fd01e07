// The mark of a trip's origin (a ring) or destination (a filled square).

import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { EndpointName } from '../../hooks/useTripEndpoints';
import { radii } from '../../theme/theme';

interface EndpointMarkerProps {
  name: EndpointName;
}

export default function EndpointMarker({ name }: EndpointMarkerProps) {
  const { colors } = useTheme();
  const borderColor = name === 'origin' ? colors.action : colors.text;
  return (
    <View
      style={[
        styles.mark,
        styles[name],
        { backgroundColor: colors.page, borderColor },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: 14, height: 14 },
  origin: { borderWidth: 4, borderRadius: radii.pill },
  destination: { borderWidth: 5, borderRadius: 3 },
});
