import type { RentalDetails } from '@intercity/api-client';
import { isBlank, readChoice, readPounds, readText } from '@intercity/domain/input';
import { REASON_LENGTH } from '@intercity/domain/limits';
import { cancellationRefund } from '@intercity/domain/cancellation';
import { piastres, roundUpToPounds, toPiastres } from '@intercity/domain/money';
import { openInspectionOf, readOdometer } from '@intercity/domain/rental-inspections';
import { largestAward } from '@intercity/domain/rental-money';
import { type RentalRuling, rulingsOn } from '@intercity/domain/rental-rulings';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { Form, useForm } from '../../components/Form';
import { TextField } from '../../components/TextField';
import { showSuccess } from '../../components/Toast';
import { appText, t } from '../../i18n';

export const RentalCaseRuling = ({ rental }: { rental: RentalDetails }): ReactNode => {
  const options = rulingsOn(rental);
  const limit = rental.claim ? largestAward(rental, rental.claim) : piastres(0);
  const upholdsRecord = (ruling?: RentalRuling): boolean =>
    (ruling === 'handed_over' || ruling === 'ended') && openInspectionOf(rental) !== undefined;

  const form = useForm(
    {
      ruling: options.length === 1 ? options[0] : undefined,
      amount: '',
      odometer: '',
      resolution: '',
    },
    {
      ruling: (ruling) => readChoice(ruling, options),
      amount: (typed, { ruling }) =>
        ruling === 'award'
          ? toPiastres(readPounds(typed, { min: 0, max: roundUpToPounds(limit) }))
          : undefined,
      odometer: (typed, { ruling }) =>
        upholdsRecord(ruling) && !isBlank(typed) ? readOdometer(typed, rental) : undefined,
      resolution: (typed) => readText(typed, REASON_LENGTH),
    },
  );
  const { ruling } = form.values;
  const figures = { rent: rental.amount, refund: cancellationRefund(rental.amount, true), limit };

  return (
    <Card title={t('rentalCase.title')}>
      <Form
        form={form}
        label={t('rentalCase.decide')}
        onSubmit={async (body) => {
          await send('ruleOnRental', { id: rental.id, body });
          showSuccess(t('rentalCase.decided'));
        }}
      >
        {options.length > 1 && (
          <ChoiceField
            {...form.bind('ruling')}
            hideLabel
            label={t('rentalCase.title')}
            options={options}
            labelOf={(option) => t(`rentalCase.rulings.${option}`)}
          />
        )}
        {ruling && <Callout message={t(`rentalCase.effects.${ruling}`, figures)} />}
        {ruling === 'award' && (
          <TextField {...form.bind('amount')} inputMode="numeric" label={t('rentalCase.award')} />
        )}
        {upholdsRecord(ruling) && (
          <TextField
            {...form.bind('odometer')}
            inputMode="numeric"
            label={appText('common.optional', { label: t('rentalCase.odometer') })}
          />
        )}
        <TextField
          {...form.bind('resolution')}
          multiline
          label={t('rentalCase.reasons')}
          hint={t('rentalCase.reasonsHint')}
        />
      </Form>
    </Card>
  );
};
