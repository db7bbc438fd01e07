// The app's name, with its last syllable in blue.

import AppText from '../AppText';

export default function WordMark() {
  return (
    <AppText variant="title">
      Voie
      <AppText variant="title" color="action">
        là
      </AppText>
    </AppText>
  );
}
