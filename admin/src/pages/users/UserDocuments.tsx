import type { Account, DocumentView } from '@intercity/api-client';
import { DOCUMENT_REJECTIONS, DRIVING_DOCUMENTS, hasApprovedId } from '@intercity/domain/documents';
import { readChoice } from '@intercity/domain/input';
import { GENDERS, isVerifiedWoman } from '@intercity/domain/people';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { useList } from '../../api/queries';
import { Callout } from '../../components/Callout';
import { ChoiceField } from '../../components/ChoiceField';
import { DialogButton } from '../../components/Dialog';
import { Form, useForm } from '../../components/Form';
import { Loaded } from '../../components/Loaded';
import { RejectionForm } from '../../components/RejectionForm';
import { showSuccess } from '../../components/Toast';
import { appText, t } from '../../i18n';
import { DocumentCard, documentName, DocumentVerdict } from '../verification/DocumentCard';

const RevokeButton = ({ id, type }: DocumentView): ReactNode => {
  const kind = DRIVING_DOCUMENTS.some((licence) => licence === type) ? 'licence' : 'identity';
  return (
    <DialogButton label={t('verification.revoke')}>
      {() => (
        <>
          <Callout
            tone="warning"
            message={t(`verification.revocationEffects.${kind}`, {
              document: documentName({ type }),
            })}
          />
          <RejectionForm
            label={t('verification.revoke')}
            readyReasons={DOCUMENT_REJECTIONS}
            onSubmit={(reason) => send('revokeDocument', { id, body: { reason } })}
          />
        </>
      )}
    </DialogButton>
  );
};

const GenderForm = ({ user }: { user: Account }): ReactNode => {
  const form = useForm(
    { gender: user.gender ?? undefined },
    { gender: (chosen) => readChoice(chosen, GENDERS) },
  );
  const gender = form.bind('gender');
  return (
    <Form
      form={form}
      variant="plain"
      label={t('verification.saveGender')}
      onSubmit={(body) =>
        send('recordGender', { id: user.id, body }).then(() => showSuccess(appText('common.saved')))
      }
    >
      <ChoiceField
        {...gender}
        label={t('verification.gender')}
        options={GENDERS}
        labelOf={(option) => t(`people.genders.${option}`)}
      />
      {isVerifiedWoman(user) && gender.value === 'male' && (
        <Callout tone="warning" message={t('verification.genderEffects')} />
      )}
    </Form>
  );
};

/** What a person has sent, and the ways to correct an approval. */
export const UserDocuments = ({ user }: { user: Account }): ReactNode => (
  <Loaded query={useList('listUserDocuments', { id: user.id })}>
    {(documents) => (
      <div className="documents">
        {documents.length === 0 && <small>{t('people.noDocuments')}</small>}
        {documents.map((document) => (
          <DocumentCard key={document.id} document={document}>
            <DocumentVerdict {...document} />
            {document.status === 'approved' && <RevokeButton {...document} />}
          </DocumentCard>
        ))}
        {hasApprovedId(documents) && <GenderForm key={user.gender} user={user} />}
      </div>
    )}
  </Loaded>
);
