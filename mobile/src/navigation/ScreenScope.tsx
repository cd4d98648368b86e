import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useDeferredValue } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { ScreenShown } from '../hooks/useIsScreenShown';
import { Accent } from '../theme/accent';
import type { AccentName } from '../theme/colors';

export const ScreenScope = ({
  accent,
  ...screen
}: ComponentProps<typeof CrashBoundary> & { accent: AccentName }): ReactElement => {
  const isFocused = useIsFocused();
  // Being covered redraws much of a screen, which can wait until the one on top is drawn.
  const wasFocused = useDeferredValue(isFocused);
  return (
    <ScreenShown value={isFocused || wasFocused}>
      <Accent value={accent}>
        <CrashBoundary {...screen} />
      </Accent>
    </ScreenShown>
  );
};
