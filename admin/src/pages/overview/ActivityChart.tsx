import type { ActivityDay } from '@intercity/api-client';
import { PIASTRES_PER_POUND, totalOf } from '@intercity/domain/money';
import { isRtl } from '@intercity/mobile/shared';
import { type ChartData, type ChartOptions, defaults } from 'chart.js/auto';
import type { ReactNode } from 'react';
import { Chart } from 'react-chartjs-2';
import { formatDateParts, formatMoney, t } from '../../i18n';

// A canvas cannot read the stylesheet for itself.
const styleOf = (name: string): string => getComputedStyle(document.body).getPropertyValue(name);

function seriesOf(days: ActivityDay[]): ChartData<'bar' | 'line'> {
  const inColour = (name: string): object => ({
    backgroundColor: styleOf(name),
    borderColor: styleOf(name),
  });
  return {
    labels: days.map(({ date }) => formatDateParts(date, { day: 'numeric', month: 'short' })),
    datasets: [
      {
        type: 'line',
        label: t('overview.fees'),
        data: days.map(({ fees }) => fees / PIASTRES_PER_POUND),
        yAxisID: 'pounds',
        borderWidth: 2,
        pointRadius: 2,
        ...inColour('--success-text'),
      },
      {
        label: t('overview.bookings'),
        data: days.map((day) => day.bookings),
        ...inColour('--primary'),
      },
      {
        label: t('overview.rentals'),
        data: days.map((day) => day.rentals),
        ...inColour('--warning-text'),
      },
    ],
  };
}

function layoutFor(rtl: boolean): ChartOptions<'bar' | 'line'> {
  const [start, end] = rtl ? (['right', 'left'] as const) : (['left', 'right'] as const);
  const wholeNumbers = { beginAtZero: true, ticks: { precision: 0 } };
  const noGrid = { grid: { display: false } };
  return {
    animation: false,
    locale: 'en-US',
    maintainAspectRatio: false,
    interaction: { mode: 'index', intersect: false },
    plugins: { legend: { rtl }, tooltip: { rtl } },
    scales: {
      x: { ...noGrid, reverse: rtl, ticks: { maxRotation: 0, autoSkipPadding: 24 } },
      y: { ...wholeNumbers, position: start, grid: { color: styleOf('--border') } },
      pounds: {
        ...wholeNumbers,
        ...noGrid,
        position: end,
        title: { display: true, text: t('overview.fees') },
      },
    },
  };
}

export const ActivityChart = ({ days }: { days: ActivityDay[] }): ReactNode => {
  defaults.color = styleOf('--muted');
  defaults.font.family = styleOf('font-family');
  const totals = t('overview.totals', {
    bookings: days.reduce((sum, day) => sum + day.bookings, 0),
    rentals: days.reduce((sum, day) => sum + day.rentals, 0),
    fees: formatMoney(totalOf(days.map(({ fees }) => fees))),
  });
  return (
    <>
      <p>{totals}</p>
      <div className="chart">
        <Chart type="bar" aria-label={totals} data={seriesOf(days)} options={layoutFor(isRtl())} />
      </div>
    </>
  );
};
