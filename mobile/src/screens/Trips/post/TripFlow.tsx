import type { ComponentProps, ReactNode } from 'react';
import { usePriceGuide } from '../../../api/trips';
import { useVehicles } from '../../../api/vehicles';
import { StepScreen } from '../../../components/steps/StepScreen';
import type { Steps } from '../../../components/steps/useSteps';
import { t } from '../../../i18n';
import { AddVehicleButton } from '../AddVehicleButton';
import { CarStep } from './CarStep';
import { PriceStep } from './PriceStep';
import { ReviewStep } from './ReviewStep';
import { RouteStep } from './RouteStep';
import { RulesStep } from './RulesStep';
import type { Step, StepProps } from './steps';
import { TimeStep } from './TimeStep';

const QUESTIONS = {
  route: RouteStep,
  time: TimeStep,
  car: CarStep,
  price: PriceStep,
  rules: RulesStep,
};

interface TripFlowProps extends StepProps, ComponentProps<typeof StepScreen> {
  steps: Steps<Step>;
}

/** The steps of posting or editing a trip. Its children show above each. */
export const TripFlow = ({
  form,
  isEditing,
  hasBookings,
  children,
  ...screen
}: TripFlowProps): ReactNode => {
  const { current, trail, open } = screen.steps;
  const Question = current === 'review' ? undefined : QUESTIONS[current];
  const isRepost = !isEditing && trail[0] === 'review';
  const hasNoVehicle = useVehicles().data?.items.length === 0;
  // Loaded ahead of the price step, by when the signal may have gone.
  usePriceGuide();

  return (
    <StepScreen
      {...screen}
      firstNeeded={current === 'car' && hasNoVehicle && <AddVehicleButton />}
      subtitle={t(`trips.post.steps.${current}`)}
    >
      {children}
      {Question ? (
        <Question form={form} isEditing={isEditing} hasBookings={hasBookings} />
      ) : (
        <ReviewStep form={form} asksDeparture={isRepost} onChange={open} />
      )}
    </StepScreen>
  );
};
