// A screen's large title. A long one, such as a place's name, is set smaller.

import type { ReactNode } from 'react';
import AppText from './AppText';

/** A longer title would take more than two lines at the large size. */
const MAX_LARGE_TITLE_LENGTH = 28;

interface PageTitleProps {
  children: ReactNode;
}

export default function PageTitle({ children }: PageTitleProps) {
  const isLong =
    typeof children === 'string' && children.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText role="heading" variant={isLong ? 'heading' : 'title'}>
      {children}
    </AppText>
  );
}
