import type { RentalDetails } from '@intercity/api-client';
import { inspectionsOf } from '@intercity/domain/rental-inspections';
import type { RentalEvent } from '@intercity/domain/rentals';
import {
  carName,
  claimLines,
  inspectionLines,
  licenceText,
  type Line,
  planLines,
  receiptLines,
  usageLines,
  whereaboutsLines,
} from '@intercity/mobile/shared';
import type { ReactNode } from 'react';
import { useAnswer } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { appText, formatDateTime } from '../../i18n';
import { RentalCaseRuling } from './RentalCaseRuling';

const Facts = ({ lines }: { lines: Line[] }): ReactNode =>
  lines.map(({ label, value }, index) => (
    <Fact key={index} label={label}>
      {value}
    </Fact>
  ));

const Photos = ({ of, fileUrls }: { of: string; fileUrls: string[] }): ReactNode => (
  <div className="photos">
    {fileUrls.map((fileUrl, index) => (
      <PrivatePhoto key={fileUrl} fileUrl={fileUrl} label={`${of} ${index + 1}`} />
    ))}
  </div>
);

const Records = ({ rental }: { rental: RentalDetails }): ReactNode => (
  <div className="columns">
    {inspectionsOf(rental).map(({ stage, inspection }) => (
      <Card
        key={stage}
        title={appText(`rentals.stages.${stage}.name`)}
        aside={<Badge label={appText(`rentals.condition.statuses.${inspection.status}`)} />}
      >
        <Photos of={appText(`rentals.stages.${stage}.photos`)} fileUrls={inspection.photoUrls} />
        <Facts lines={inspectionLines(inspection)} />
        {stage === 'return' && <Facts lines={usageLines(rental)} />}
      </Card>
    ))}
  </div>
);

const Evidence = ({ rental }: { rental: RentalDetails }): ReactNode => {
  const { claim } = rental;
  const history = rental.timeline.map(({ status, at }) => ({
    label: appText(`rentals.events.${status as RentalEvent}`),
    value: formatDateTime(at),
  }));
  return (
    <>
      <Records rental={rental} />
      <div className="columns">
        {claim && (
          <Card
            title={appText('rentals.claim.title')}
            aside={<Badge label={appText(`rentals.claim.statuses.${claim.status}`)} />}
          >
            <Facts lines={claimLines(claim)} />
            <p dir="auto">{claim.note}</p>
            <Photos of={appText('rentals.claim.photos')} fileUrls={claim.photoUrls} />
          </Card>
        )}
        {rental.complaints.map(({ reason, by, note, photoUrls }) => (
          <Card key={reason} title={appText(`rentals.events.${reason}`)}>
            <small>{appText(`rentals.complaint.by.${by}`)}</small>
            <p>
              <bdi>{note}</bdi>
            </p>
            <Photos of={appText(`rentals.roles.${by}`)} fileUrls={photoUrls} />
          </Card>
        ))}
      </div>
      {rental.disputes.length > 0 && <RentalCaseRuling key={rental.status} rental={rental} />}
      <div className="columns">
        <Card title={carName(rental.car)} aside={<Badge label={licenceText(rental)} />}>
          <Facts
            lines={[
              ...planLines(rental),
              ...whereaboutsLines(rental),
              ...receiptLines(rental, 'renter'),
            ]}
          />
        </Card>
        <Card title={appText('rentals.history')}>
          <Facts lines={history} />
        </Card>
      </div>
    </>
  );
};

/** The rental's part of a case: what was agreed, what each side recorded, and the ruling. */
export const RentalCase = ({ rentalId }: { rentalId: string }): ReactNode => (
  <Loaded query={useAnswer('getRentalEvidence', { id: rentalId })}>
    {(rental) => <Evidence rental={rental} />}
  </Loaded>
);
