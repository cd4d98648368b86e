import { CAR_FEATURES, CAR_PHOTOS } from '@intercity/domain/cars';
import type { ReactNode } from 'react';
import { uploadPhoto } from '../../../api/photos';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/inputs/Field';
import { PhotosField } from '../../../components/inputs/PhotosField';
import { TextField } from '../../../components/inputs/TextField';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { FEATURE_ICONS } from '../featureIcons';
import { type CarForm, toggled } from './carForm';

export interface ListingFieldsProps {
  form: CarForm;
  onUploadingChange(isUploading: boolean): void;
}

export const ShowcaseFields = ({ form, onUploadingChange }: ListingFieldsProps): ReactNode => {
  const features = form.bind('features');
  return (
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
      <Field label={t('cars.fields.features')}>
        <Row wrap>
          {CAR_FEATURES.map((feature) => (
            <Chip
              key={feature}
              icon={FEATURE_ICONS[feature]}
              label={t(`cars.features.${feature}`)}
              isSelected={features.value.includes(feature)}
              onPress={() => features.onChange(toggled(features.value, feature))}
            />
          ))}
        </Row>
      </Field>
      <TextField
        {...form.bind('description')}
        label={t('common.optional', { label: t('cars.fields.description') })}
        placeholder={t('cars.hints.description')}
        multiline
      />
    </>
  );
};
