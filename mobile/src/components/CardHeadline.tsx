import type { PropsWithChildren, ReactNode } from 'react';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface CardHeadlineProps extends PropsWithChildren {
  title: string;
  detail: string;
  price?: string;
  priceNote?: string;
}

/** A route or a car, with its price at the far end. Its children are further lines. */
export const CardHeadline = ({
  title,
  detail,
  price,
  priceNote,
  children,
}: CardHeadlineProps): ReactNode => (
  <Row gap="md" align="flex-start">
    <Stack gap="none" grow>
      <Text variant="heading">{title}</Text>
      <Text variant="caption">{detail}</Text>
      {children}
    </Stack>
    {price !== undefined && (
      <Stack gap="none" align="flex-end">
        <Text variant="heading" tone="accent">
          {price}
        </Text>
        {priceNote !== undefined && <Text variant="caption">{priceNote}</Text>}
      </Stack>
    )}
  </Row>
);
