import { CAR_FEATURES, CAR_PHOTOS } from '@intercity/domain/cars';
import type { ReactNode } from 'react';
import { uploadPhoto } from '../../../api/photos';
import { MultiChoiceField } from '../../../components/inputs/MultiChoiceField';
import { PhotosField } from '../../../components/inputs/PhotosField';
import { TextField } from '../../../components/inputs/TextField';
import { t } from '../../../i18n';
import { FEATURE_ICONS } from '../featureIcons';
import type { CarForm } from './carForm';

export interface ListingFieldsProps {
  form: CarForm;
  onUploadingChange(isUploading: boolean): void;
}

export const ShowcaseFields = ({ form, onUploadingChange }: ListingFieldsProps): ReactNode => (
  <>
    <PhotosField
      {...form.bind('photoUrls')}
      label={t('cars.fields.photos', { max: CAR_PHOTOS.max })}
      hint={t(form.values.photoUrls.length > 0 ? 'cars.hints.arrange' : 'cars.hints.photos')}
      max={CAR_PHOTOS.max}
      hasCover
      upload={(body, options) => uploadPhoto({ body }, options)}
      onBusyChange={onUploadingChange}
    />
    <MultiChoiceField
      {...form.bind('features')}
      label={t('cars.fields.features')}
      options={CAR_FEATURES}
      labelOf={(feature) => t(`cars.features.${feature}`)}
      iconOf={(feature) => FEATURE_ICONS[feature]}
    />
    <TextField
      {...form.bind('description')}
      label={t('common.optional', { label: t('cars.fields.description') })}
      placeholder={t('cars.hints.description')}
      multiline
    />
  </>
);
