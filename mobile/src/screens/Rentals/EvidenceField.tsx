import { EVIDENCE_PHOTOS } from '@intercity/domain/rental-inspections';
import type { ComponentProps, ReactNode } from 'react';
import { uploadRentalPhoto } from '../../api/rentals';
import { PhotosField } from '../../components/inputs/PhotosField';
import { t } from '../../i18n';

type EvidenceFieldProps = Omit<ComponentProps<typeof PhotosField>, 'max' | 'upload'> & {
  rentalId: string;
};

export const EvidenceField = ({ rentalId, ...field }: EvidenceFieldProps): ReactNode => (
  <PhotosField
    {...field}
    isPrivate
    hint={t('rentals.condition.private')}
    max={EVIDENCE_PHOTOS.max}
    upload={(body, options) => uploadRentalPhoto({ id: rentalId, body }, options)}
  />
);
