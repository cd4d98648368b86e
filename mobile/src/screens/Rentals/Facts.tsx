import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { Stack } from '../../components/Layout';
import type { Line } from './rentalLines';

export const Facts = ({ lines }: { lines: Line[] }): ReactNode => (
  <Stack gap="sm">
    {lines.map((line) => (
      <Fact key={line.label} {...line} />
    ))}
  </Stack>
);
