import type { RentalView } from '@intercity/api-client';
import { inspectionsOf } from '@intercity/domain/rental-inspections';
import type { ReactNode } from 'react';
import { api } from '../../../api/client';
import { useIsOnline } from '../../../api/socket';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { printPage } from '../../../device/printPage';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { type PrintedPhotos, summaryPage } from './summaryPage';

/** A printed page cannot send the sign-in, so each photo goes inside it. */
async function embedded(fileUrl: string): Promise<string> {
  const photo = await api.download(`${fileUrl}?size=thumbnail`);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = reject;
    reader.readAsDataURL(photo);
  });
}

function photosOf(rental: RentalView): Promise<PrintedPhotos[]> {
  return Promise.all(
    inspectionsOf(rental).map(async ({ stage, inspection }) => ({
      stage,
      sources: await Promise.all(inspection.photoUrls.map(embedded)),
    })),
  );
}

/** It works without a connection too, and then leaves out the photos. */
export const PrintButton = ({ rental }: { rental: RentalView }): ReactNode => {
  const isOnline = useIsOnline();
  const print = useAction(async () =>
    printPage(summaryPage(rental, isOnline ? await photosOf(rental) : [])),
  );
  return (
    <>
      <ErrorCallout error={print.error} onRetry={print.run} />
      <Button
        compact
        variant="secondary"
        icon="print-outline"
        label={t('rentals.summary.print')}
        isBusy={print.isPending}
        onPress={print.run}
      />
    </>
  );
};
