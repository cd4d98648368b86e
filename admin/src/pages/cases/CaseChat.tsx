import type { CaseFile } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useList } from '../../api/queries';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { MoreButton } from '../../components/Table';
import { formatDateTime, formatName, t } from '../../i18n';

export const CaseChat = ({ file }: { file: CaseFile }): ReactNode => {
  const list = useList('listCaseMessages', { id: file.id });
  const providerId = file.parties.find(({ isProvider }) => isProvider)?.id;
  return (
    <Card title={t('cases.chat')} aside={<MoreButton list={list} />}>
      <Loaded query={list}>
        {(messages) =>
          messages.length === 0 ? (
            <small>{t('cases.noChat')}</small>
          ) : (
            <ol className="chat stack" tabIndex={0}>
              {messages.toReversed().map(({ id, sender, body, sentAt }) => (
                <li key={id} className={sender.id === providerId ? 'message provider' : 'message'}>
                  <small>
                    <bdi>{formatName(sender)}</bdi> · {formatDateTime(sentAt)}
                  </small>
                  <p dir="auto">{body}</p>
                </li>
              ))}
            </ol>
          )
        }
      </Loaded>
    </Card>
  );
};
