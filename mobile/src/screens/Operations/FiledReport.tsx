import type { ReportView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { UserText } from '../../components/UserText';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';

export const FiledReport = ({ report }: { report: ReportView }): ReactNode => {
  const { status, reason, note, resolution, createdAt } = report;
  const tone = status === 'open' ? 'warning' : 'success';
  return (
    <>
      <Card tone={tone} title={t(`operations.report.${status === 'open' ? 'sent' : 'answer'}`)}>
        {resolution !== null && <UserText>{resolution}</UserText>}
        <Text tone="muted">{t(`operations.report.next.${status}`)}</Text>
      </Card>
      <Card>
        <Row spread wrap>
          <Pill tone={tone} label={t(`operations.report.status.${status}`)} />
          <Text variant="caption">{formatDateTime(createdAt)}</Text>
        </Row>
        <Text variant="strong">{t(`operations.reasons.${reason}`)}</Text>
        <UserText>{note}</UserText>
      </Card>
    </>
  );
};
