import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { ScreenShown } from '../hooks/useIsScreenShown';
import { Accent } from '../theme/accent';
import type { AccentName } from '../theme/colors';

export const ScreenScope = ({
  accent,
  ...screen
}: ComponentProps<typeof CrashBoundary> & { accent: AccentName }): ReactElement => (
  <ScreenShown value={useIsFocused()}>
    <Accent value={accent}>
      <CrashBoundary {...screen} />
    </Accent>
  </ScreenShown>
);
