import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
}

/** A titled part of a screen, for content that needs the full width. */
export const Section = ({ title, hint, children }: SectionProps): ReactNode => (
  <Stack>
    <Stack gap="none">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Stack>
    {children}
  </Stack>
);
