import { readAmount } from '@intercity/domain/banking';
import { roadKm } from '@intercity/domain/distance';
import { pounds, poundsFigure } from '@intercity/domain/money';
import { placeOf } from '@intercity/domain/places';
import { type RunningCosts, suggestedSeatPrice, tripCost } from '@intercity/domain/price-guide';
import { ifValid } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { send } from '../api/client';
import { ON_OPENING, useAnswer } from '../api/queries';
import { Callout } from '../components/Callout';
import { Form, useForm } from '../components/Form';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { TextField } from '../components/TextField';
import { showSuccess } from '../components/Toast';
import { appText, t } from '../i18n';

const readDecimal = (typed: string): number => readAmount(typed) / 100;

const READERS = { fuelPerLitre: readAmount, litresPer100Km: readDecimal, wearPerKm: readAmount };
const FIGURES = Object.keys(READERS) as (keyof RunningCosts)[];
const EXAMPLE = { km: roadKm(placeOf('cairo'), placeOf('alexandria')), seats: 3 };

const Example = (typed: Record<keyof RunningCosts, string>): ReactNode => {
  const costs = ifValid(() => ({
    fuelPerLitre: READERS.fuelPerLitre(typed.fuelPerLitre),
    litresPer100Km: READERS.litresPer100Km(typed.litresPer100Km),
    wearPerKm: READERS.wearPerKm(typed.wearPerKm),
  }));
  if (!costs) return null;
  const cost = tripCost(costs, EXAMPLE.km, pounds(0)).total;
  return (
    <Callout
      message={t('priceGuide.example', { cost, price: suggestedSeatPrice(cost, EXAMPLE.seats) })}
    />
  );
};

const CostsForm = (costs: RunningCosts): ReactNode => {
  const form = useForm(
    {
      fuelPerLitre: poundsFigure(costs.fuelPerLitre),
      litresPer100Km: String(costs.litresPer100Km),
      wearPerKm: poundsFigure(costs.wearPerKm),
    },
    READERS,
  );
  return (
    <Form
      form={form}
      label={appText('common.save')}
      onSubmit={(body) =>
        send('updatePriceGuide', { body }).then(() => showSuccess(appText('common.saved')))
      }
    >
      {FIGURES.map((figure) => (
        <TextField
          key={figure}
          {...form.bind(figure)}
          label={t(`priceGuide.${figure}`)}
          inputMode="decimal"
        />
      ))}
      <Example {...form.values} />
    </Form>
  );
};

export const PriceGuidePage = (): ReactNode => (
  <Page title={t('common.pages.priceGuide')}>
    <div className="card stack narrow">
      <small>{t('priceGuide.purpose')}</small>
      <Loaded query={useAnswer('getPriceGuide', {}, ON_OPENING)}>
        {(costs) => <CostsForm {...costs} />}
      </Loaded>
    </div>
  </Page>
);
