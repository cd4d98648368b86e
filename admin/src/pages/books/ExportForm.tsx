import type { DateRange } from '@intercity/domain/calendar';
import { readDate } from '@intercity/domain/input';
import { Refusal } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { api } from '../../api/client';
import { ChoiceField } from '../../components/ChoiceField';
import { Form, useForm } from '../../components/Form';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';

const SHEETS = ['ledger', 'withdrawals'] as const;

interface Export extends DateRange {
  sheet: (typeof SHEETS)[number];
}

async function save({ sheet, ...dates }: Export): Promise<void> {
  const csv = await api.download(`/admin/exports/${sheet}?${new URLSearchParams(dates)}`);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(csv);
  link.download = `${[sheet, dates.startDate, dates.endDate].filter(Boolean).join('_')}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const ExportForm = (): ReactNode => {
  const form = useForm({ sheet: 'ledger', startDate: '', endDate: '' } as Export, {
    startDate: (date) => date && readDate(date),
    endDate(date, { startDate }) {
      if (date && readDate(date) < startDate) throw new Refusal('END_BEFORE_START');
      return date;
    },
  });
  return (
    <Form form={form} label={t('books.download')} onSubmit={save}>
      <ChoiceField
        {...form.bind('sheet')}
        hideLabel
        label={t('books.export')}
        options={SHEETS}
        labelOf={(sheet) => t(`books.sheets.${sheet}`)}
      />
      <div className="row">
        <TextField {...form.bind('startDate')} label={t('books.startDate')} type="date" />
        <TextField {...form.bind('endDate')} label={t('books.endDate')} type="date" />
      </div>
      <small>{t('books.exportHint')}</small>
    </Form>
  );
};
