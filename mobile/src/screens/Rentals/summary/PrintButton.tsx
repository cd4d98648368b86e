import type { RentalView } from '@intercity/api-client';
import { inspectionsOf } from '@intercity/domain/rental-inspections';
import type { ReactNode } from 'react';
import { embeddedPhoto } from '../../../api/photos';
import { useIsOnline } from '../../../api/socket';
import { Button } from '../../../components/Button';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { printPage } from '../../../device/printPage';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { type PrintedPhotos, type Summary, summaryPage } from './summaryPage';

function photosOf(rental: RentalView): Promise<PrintedPhotos[]> {
  return Promise.all(
    inspectionsOf(rental).map(async ({ stage, inspection }) => ({
      stage,
      sources: await Promise.all(inspection.photoUrls.map(embeddedPhoto)),
    })),
  );
}

/** It works without a connection too, and then leaves out the photos. */
export const PrintButton = ({ summary }: { summary: Summary }): ReactNode => {
  const isOnline = useIsOnline();
  const print = useAction(async () =>
    printPage(summaryPage(summary, isOnline ? await photosOf(summary.rental) : [])),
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
