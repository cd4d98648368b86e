import type { PropsWithChildren, ReactNode } from 'react';
import { Heading } from './Heading';
import { Stack } from './Layout';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

/** A titled part of a screen, for content that needs the full width. */
export const Section = ({ title, hint, children }: SectionProps): ReactNode => (
  <Stack>
    <Stack gap="none">
      <Heading>{title}</Heading>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Stack>
    {children}
  </Stack>
);
