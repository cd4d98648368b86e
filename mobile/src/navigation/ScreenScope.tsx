import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScreenShown } from '../hooks/useIsScreenShown';
import { Accent } from '../theme/accent';
import type { AccentName } from '../theme/colors';

export const ScreenScope = ({
  accent,
  children,
}: PropsWithChildren<{ accent: AccentName }>): ReactElement => (
  <ScreenShown value={useIsFocused()}>
    <Accent value={accent}>{children}</Accent>
  </ScreenShown>
);
