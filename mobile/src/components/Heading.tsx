import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';

/** Names a part of a screen, and lets a screen reader jump to it. */
export const Heading = (text: ComponentProps<typeof Text>): ReactNode => (
  <Text role="heading" aria-level={2} variant="heading" {...text} />
);
