import type { Applicant, DocumentView } from '@intercity/api-client';
import { DOCUMENT_REJECTIONS, DOCUMENT_TYPES, isIdSide } from '@intercity/domain/documents';
import { GENDERS } from '@intercity/domain/people';
import { type ReactNode, useState } from 'react';
import { send } from '../../api/client';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { Dialog } from '../../components/Dialog';
import { PersonLink } from '../../components/PersonLink';
import { RejectionForm } from '../../components/RejectionForm';
import { useShortcut } from '../../components/useShortcut';
import { t } from '../../i18n';
import { DocumentCard, documentName, DocumentVerdict } from './DocumentCard';
import { useApproval } from './useApproval';

const GENDER_KEYS = { male: 'M', female: 'F' };
const PHOTO_KEYS = DOCUMENT_TYPES.map((_, index) => String(index + 1));

interface ApplicantReviewProps {
  applicant: Applicant;
  onDeciding(): void;
}

export const ApplicantReview = ({ applicant, onDeciding }: ApplicantReviewProps): ReactNode => {
  const { user, documents } = applicant;
  const { gender, isBusy, areShown, mayApprove, approve } = useApproval(applicant, onDeciding);
  const [picked, setPicked] = useState<DocumentView>();
  const [rejecting, setRejecting] = useState<DocumentView>();
  const waiting = documents.filter(({ status }) => status === 'pending');
  // A decision on the picked photo passes the pick to the next one waiting.
  const current =
    documents.find(({ id, status }) => id === picked?.id && status === picked.status) ?? waiting[0];
  const currentIfWaiting = waiting.filter((document) => document === current);

  useShortcut(PHOTO_KEYS, (index) => setPicked(documents[index]));
  useShortcut(
    GENDERS.map((option) => GENDER_KEYS[option]),
    (index) => gender.onChange(GENDERS[index]),
  );
  useShortcut('A', () => approve(waiting));
  useShortcut('Y', () => approve(currentIfWaiting));
  useShortcut('R', () => setRejecting(currentIfWaiting[0]));

  const reject = async ({ id }: DocumentView, reason: string): Promise<void> => {
    onDeciding();
    await send('rejectDocument', { id, body: { reason } });
    setRejecting(undefined);
  };

  return (
    <section className="card stack" aria-label={user.name}>
      <div className="row spread">
        <h2>
          <PersonLink person={user} />
        </h2>
        {waiting.some(({ type }) => isIdSide(type)) && (
          <ChoiceField
            {...gender}
            hideLabel
            label={t('verification.gender')}
            options={GENDERS}
            labelOf={(option) => t(`people.genders.${option}`)}
            shortcutOf={(option) => GENDER_KEYS[option]}
          />
        )}
        <Button
          variant="success"
          label={t('verification.approveAll', { total: waiting.length })}
          shortcut="A"
          aria-busy={isBusy}
          disabled={!mayApprove(waiting)}
          onClick={() => approve(waiting)}
        />
      </div>
      <div className="documents">
        {documents.map((document, index) => (
          <DocumentCard
            key={document.id}
            document={document}
            shortcut={PHOTO_KEYS[index]}
            isCurrent={document === current}
          >
            {document.status === 'pending' ? (
              <>
                <Button
                  label={t('verification.approve')}
                  disabled={!mayApprove([document])}
                  onClick={() => approve([document])}
                />
                <Button label={t('common.reject')} onClick={() => setRejecting(document)} />
              </>
            ) : (
              <DocumentVerdict {...document} />
            )}
          </DocumentCard>
        ))}
      </div>
      {!areShown(waiting) && <small>{t('verification.photosFirst')}</small>}
      <small className="row">
        <kbd dir="ltr">1–{PHOTO_KEYS.length}</kbd> {t('verification.keys.pick')}
        <kbd>Z</kbd> {t('verification.keys.zoom')}
        <kbd>Y</kbd> {t('verification.keys.approve')}
        <kbd>R</kbd> {t('verification.keys.reject')}
      </small>
      {rejecting && (
        <Dialog
          title={t('verification.rejecting', { document: documentName(rejecting) })}
          onClose={() => setRejecting(undefined)}
        >
          <RejectionForm
            label={t('common.reject')}
            readyReasons={DOCUMENT_REJECTIONS}
            onSubmit={(reason) => reject(rejecting, reason)}
          />
        </Dialog>
      )}
    </section>
  );
};
