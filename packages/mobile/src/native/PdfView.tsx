// Shows a stored PDF, with vertical scrolling and pinch zoom.

import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../context/deviceViews';
import { useTheme } from '../context/ThemeContext';
import { toFileUri } from './filePaths';

const FIT_WIDTH_POLICY = 0;

export default function PdfView({ path, onLoad, onError }: PdfViewProps) {
  const { colors } = useTheme();
  return (
    <Pdf
      source={{ uri: toFileUri(path) }}
      fitPolicy={FIT_WIDTH_POLICY}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={onError}
      style={[styles.view, { backgroundColor: colors.inset }]}
    />
  );
}

const styles = StyleSheet.create({ view: { flex: 1 } });
