import { REPORT_NOTE_LENGTH, REPORT_REASONS, type ReportReason } from '@intercity/domain/cases';
import { readChoice, readText } from '@intercity/domain/input';
import { EMERGENCY_NUMBER } from '@intercity/domain/tracking';
import { type ReactNode, useState } from 'react';
import { fileReport, useReporting } from '../../api/reports';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { TextField } from '../../components/inputs/TextField';
import { Loaded } from '../../components/Loaded';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import { problemText } from '../../i18n/problems';
import { dialEmergency } from '../../location/sos';
import type { ScreenProps } from '../../navigation/screenTable';
import { FiledReport } from './FiledReport';

export const ReportScreen = ({ route }: ScreenProps<'Report'>): ReactNode => {
  const subject = { kind: route.params.kind, id: route.params.id };
  const reporting = useReporting({ query: subject });
  const [isAddingAnother, setAddingAnother] = useState(false);
  const form = useForm(
    { reason: undefined as ReportReason | undefined, note: '' },
    {
      reason: (reason) => readChoice(reason, REPORT_REASONS),
      note: (note) => readText(note, REPORT_NOTE_LENGTH),
    },
  );
  const { latest, reasons = [] } = reporting.data ?? {};
  const mayReport = reasons.length > 0 && latest?.status !== 'open';
  const isWriting = mayReport && (!latest || isAddingAnother);
  useLeaveGuard(isWriting && form.values.note !== '');

  const send = (): Promise<void> =>
    form.submit(async (report) => {
      await fileReport({ body: { subject, ...report } });
      setAddingAnother(false);
      form.bind('note').onChange('');
    });

  return (
    <Screen
      title={t('operations.report.open')}
      onRefresh={reporting.refetch}
      footer={isWriting && <ActionButton label={t('operations.report.send')} onPress={send} />}
    >
      <Button
        compact
        variant="danger"
        icon="call"
        label={t('operations.report.emergency', { number: EMERGENCY_NUMBER })}
        onPress={dialEmergency}
      />
      <Loaded query={reporting}>{({ against }) => <PersonRow person={against} />}</Loaded>
      {isWriting && (
        <>
          <ChoiceField
            {...form.bind('reason')}
            label={t('operations.report.reason')}
            options={reasons}
            labelOf={(reason) => t(`operations.reasons.${reason}`)}
          />
          <TextField
            {...form.bind('note')}
            label={t('operations.report.note')}
            hint={t('operations.report.noteHint')}
            multiline
          />
          <Text variant="caption">{t('operations.report.intro')}</Text>
        </>
      )}
      {!isWriting && latest && <FiledReport report={latest} />}
      {!isWriting && mayReport && (
        <Button
          variant="secondary"
          label={t('operations.report.again')}
          onPress={() => setAddingAnother(true)}
        />
      )}
      {latest === null && !mayReport && (
        <Callout message={problemText({ code: 'REPORTING_CLOSED' })} />
      )}
    </Screen>
  );
};
