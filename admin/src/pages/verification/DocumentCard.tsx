import type { DocumentView } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { appText, reasonText, t } from '../../i18n';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger' } as const;

interface DocumentCardProps extends PropsWithChildren {
  document: DocumentView;
  shortcut?: string;
  isCurrent?: boolean;
}

export const documentName = ({ type }: Pick<DocumentView, 'type'>): string =>
  appText(`account.documents.${type}.name`);

export const DocumentVerdict = ({ status, reason }: DocumentView): ReactNode => (
  <>
    <Badge tone={TONES[status]} label={t(`verification.status.${status}`)} />
    {reason !== null && <small>{reasonText(reason)}</small>}
  </>
);

export const DocumentCard = ({
  document,
  shortcut,
  isCurrent,
  children,
}: DocumentCardProps): ReactNode => {
  const name = documentName(document);
  return (
    <div className="document stack" role="group" aria-label={name} aria-current={isCurrent}>
      <h3>
        {shortcut && <kbd aria-hidden>{shortcut}</kbd>} {name}
      </h3>
      <PrivatePhoto
        fileUrl={document.fileUrl}
        label={name}
        shortcut={isCurrent ? 'Z' : undefined}
      />
      <div className="row">{children}</div>
    </div>
  );
};
