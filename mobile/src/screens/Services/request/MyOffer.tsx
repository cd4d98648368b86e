import { optional, readText } from '@intercity/domain/input';
import { afterFee, FEE_PERCENT, toPiastres } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import { OFFER_MESSAGE_LENGTH, readServicePrice } from '@intercity/domain/service-jobs';
import type { ReactNode } from 'react';
import { sendOffer, withdrawOffer } from '../../../api/services';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { TextField } from '../../../components/inputs/TextField';
import { Text } from '../../../components/Text';
import { UserText } from '../../../components/UserText';
import { discardDraft, draftOr, useDraft } from '../../../hooks/useDraft';
import { useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { RequestPage, type RequestProps } from './RequestPage';

const OfferForm = ({ request }: RequestProps): ReactNode => {
  const draftKey = `${request.id}/offer`;
  const form = useForm(draftOr(draftKey, { price: String(request.budget), message: '' }), {
    price: readServicePrice,
    message: optional((text) => readText(text, OFFER_MESSAGE_LENGTH)),
  });
  useDraft(draftKey, form);
  const earning = ifValid(() => afterFee(toPiastres(readServicePrice(form.values.price))));
  const send = (): Promise<void> =>
    form.submit((body) => sendOffer({ id: request.id, body }).then(() => discardDraft(draftKey)));
  return (
    <RequestPage
      request={request}
      footer={<ActionButton label={t('services.offer.send')} onPress={send} />}
    >
      <Heading>{t('services.offer.make')}</Heading>
      <PoundsField
        {...form.bind('price')}
        label={t('services.offer.price')}
        hint={earning && t('services.offer.earning', { earning, fee: FEE_PERCENT })}
      />
      <TextField
        {...form.bind('message')}
        label={t('common.optional', { label: t('services.offer.message') })}
        multiline
      />
    </RequestPage>
  );
};

export const MyOffer = ({ request }: RequestProps): ReactNode => {
  const { myOffer, status } = request;
  if (status === 'open' && myOffer?.status !== 'sent') return <OfferForm request={request} />;
  return (
    <RequestPage request={request}>
      {myOffer && (
        <Card>
          <Text variant="strong">
            {t(`services.myOffer.${myOffer.status}`, { price: myOffer.price })}
          </Text>
          {myOffer.message !== '' && <UserText tone="muted">{myOffer.message}</UserText>}
          {myOffer.status === 'sent' && (
            <ActionButton
              variant="secondary"
              label={t('services.offer.withdraw')}
              onPress={() => withdrawOffer({ id: myOffer.id })}
            />
          )}
        </Card>
      )}
    </RequestPage>
  );
};
