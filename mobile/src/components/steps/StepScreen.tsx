import type { PropsWithChildren, ReactNode } from 'react';
import { t } from '../../i18n';
import { Button } from '../Button';
import type { HeaderProps } from '../Header';
import { Screen } from '../Screen';
import { StepProgress } from './StepProgress';
import type { Steps } from './useSteps';

interface StepScreenProps extends Omit<HeaderProps, 'onBack'>, PropsWithChildren {
  steps: Steps<string>;
  /** The last step's main action. */
  submitButton: ReactNode;
  /** Takes the place of Continue while something else must be done first. */
  firstNeeded?: ReactNode;
}

/** The frame of a form that is filled in one step at a time. */
export const StepScreen = ({
  steps: { all, trail, current, isCorrection, goBack, finish },
  submitButton,
  firstNeeded,
  children,
  ...header
}: StepScreenProps): ReactNode => (
  <Screen
    {...header}
    stage={current}
    onBack={trail.length > 1 ? goBack : undefined}
    footer={
      current === all.at(-1)
        ? submitButton
        : firstNeeded || (
            <Button label={t(isCorrection ? 'common.done' : 'common.continue')} onPress={finish} />
          )
    }
  >
    {trail[0] === all[0] && !isCorrection && (
      <StepProgress step={all.indexOf(current)} count={all.length} />
    )}
    {children}
  </Screen>
);
