import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../../components/Button';
import type { HeaderProps } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { StepProgress } from '../../../components/StepProgress';
import { t } from '../../../i18n';
import { CarStep } from './CarStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import { RouteStep } from './RouteStep';
import { RulesStep } from './RulesStep';
import { FIELDS_OF_STEP, type Step, type StepProps, STEPS } from './steps';
import { TimeStep } from './TimeStep';

const QUESTIONS = {
  route: RouteStep,
  time: TimeStep,
  car: CarStep,
  price: PriceStep,
  rules: RulesStep,
};

interface TripFlowProps
  extends StepProps, Pick<HeaderProps, 'title' | 'actions'>, PropsWithChildren {
  /** The steps that led here, with the current one last. */
  trail: Step[];
  onTrailChange(trail: Step[]): void;
  /** The review's main action. */
  submitButton: ReactNode;
  /** Lets the date be changed on the review itself. */
  asksDeparture?: boolean;
}

/** The steps of posting or editing a trip. Its children show above each. */
export const TripFlow = ({
  title,
  actions,
  trail,
  onTrailChange,
  submitButton,
  asksDeparture,
  children,
  ...stepProps
}: TripFlowProps): ReactNode => {
  const step = trail.at(-1) ?? 'route';
  const position = STEPS.indexOf(step);
  const isCorrection = trail.at(-2) === 'review';
  const goBack = (): void => onTrailChange(trail.slice(0, -1));
  const goTo = (next: Step): void => onTrailChange([...trail, next]);
  const finishStep = async (): Promise<void> => {
    if (!(await stepProps.form.check(FIELDS_OF_STEP[step]))) return;
    if (isCorrection) goBack();
    else goTo(STEPS[position + 1] ?? 'review');
  };

  const Question = step === 'review' ? undefined : QUESTIONS[step];
  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      title={title}
      subtitle={t(`trips.post.steps.${step}`)}
      actions={actions}
      onBack={trail.length > 1 ? goBack : undefined}
      footer={
        Question ? (
          <Button
            label={t(isCorrection ? 'common.done' : 'common.continue')}
            onPress={finishStep}
          />
        ) : (
          submitButton
        )
      }
    >
      {trail[0] === 'route' && !isCorrection && (
        <StepProgress step={position} count={STEPS.length} />
      )}
      {children}
      {Question ? (
        <Question {...stepProps} />
      ) : (
        <ReviewStep form={stepProps.form} asksDeparture={asksDeparture} onChange={goTo} />
      )}
    </Screen>
  );
};
