import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { space } from '../../theme/metrics';
import { Button } from '../Button';
import type { HeaderProps } from '../Header';
import { useReveal } from '../reveal';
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

/** Scrolls up at each new step. Remounting would do that too, but would end a photo's upload. */
const FromTheTop = ({ step, children }: PropsWithChildren<{ step: string }>): ReactNode => {
  const [view, reveal] = useReveal();
  useEffect(() => reveal(), [step, reveal]);
  return (
    <View ref={view} collapsable={false} style={styles.content}>
      {children}
    </View>
  );
};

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
    onBack={trail.length > 1 ? goBack : undefined}
    footer={
      current === all.at(-1)
        ? submitButton
        : firstNeeded || (
            <Button label={t(isCorrection ? 'common.done' : 'common.continue')} onPress={finish} />
          )
    }
  >
    <FromTheTop step={current}>
      {trail[0] === all[0] && !isCorrection && (
        <StepProgress step={all.indexOf(current)} count={all.length} />
      )}
      {children}
    </FromTheTop>
  </Screen>
);

const styles = StyleSheet.create({ content: { gap: space.md } });
