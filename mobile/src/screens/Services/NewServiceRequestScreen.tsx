import { readDate, readFigures, readText } from '@intercity/domain/input';
import {
  firstServiceDate,
  readServicePrice,
  SERVICE_DESCRIPTION_LENGTH,
} from '@intercity/domain/service-jobs';
import type { ReactNode } from 'react';
import { createServiceRequest } from '../../api/services';
import { ActionButton } from '../../components/ActionButton';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { PlaceField } from '../../components/inputs/PlaceField';
import { PoundsField } from '../../components/inputs/PoundsField';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/Screen';
import { discardDraft, draftOr, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';

const DRAFT = 'serviceRequest';

export const NewServiceRequestScreen = ({
  navigation,
}: ScreenProps<'NewServiceRequest'>): ReactNode => {
  const tomorrow = firstServiceDate(new Date());
  const form = useForm(
    draftOr(DRAFT, {
      originPlaceId: '',
      destPlaceId: '',
      date: tomorrow,
      description: '',
      budget: '',
    }),
    {
      originPlaceId: readFigures,
      destPlaceId: readFigures,
      date: readDate,
      description: (text) => readText(text, SERVICE_DESCRIPTION_LENGTH),
      budget: readServicePrice,
    },
  );
  useDraft(DRAFT, form);
  const send = (): Promise<void> =>
    form.submit(async (body) => {
      const { id } = await createServiceRequest({ body });
      discardDraft(DRAFT);
      navigation.replace('ServiceRequest', { requestId: id });
    });

  return (
    <Screen
      title={t('services.form.title')}
      footer={<ActionButton label={t('services.form.send')} onPress={send} />}
    >
      <PlaceField {...form.bind('originPlaceId')} label={t('services.form.from')} />
      <PlaceField {...form.bind('destPlaceId')} label={t('services.form.to')} />
      <DateTimeField
        {...form.bind('date')}
        mode="date"
        min={tomorrow}
        label={t('services.form.date')}
      />
      <TextField
        {...form.bind('description')}
        label={t('services.form.description')}
        hint={t('services.form.descriptionHint')}
        multiline
      />
      <PoundsField
        {...form.bind('budget')}
        label={t('services.form.budget')}
        hint={t('services.form.budgetHint')}
      />
    </Screen>
  );
};
