import type { StopView } from '@intercity/api-client';
import { dateOf } from '@intercity/domain/cairo-time';
import { type Part, stopAt, wholeRoute } from '@intercity/domain/trip-legs';
import type { ReactNode } from 'react';
import { formatClock, formatDateTime, formatPlace } from '../../i18n/format';
import { Timeline } from '../Timeline';
import { UserText } from '../UserText';

export type ListedStop = Pick<StopView, 'placeId' | 'at' | 'meetingPoint'>;

interface StopListProps {
  stops: readonly ListedStop[];
  /** The stops outside it are dimmed. */
  part?: Part;
  /** More to show under a stop. */
  detailOf?(index: number): ReactNode;
}

/** Where and when a trip stops. A time on another day than boarding carries its date. */
export const StopList = ({
  stops,
  part = wholeRoute(stops),
  detailOf,
}: StopListProps): ReactNode => {
  const boardingDate = dateOf(stopAt(stops, part.fromIndex).at);
  return (
    <Timeline
      steps={stops.map(({ placeId, at, meetingPoint }, index) => ({
        title: formatPlace(placeId),
        aside: dateOf(at) === boardingDate ? formatClock(at) : formatDateTime(at),
        isMuted: index < part.fromIndex || index > part.toIndex,
        detail: (
          <>
            {meetingPoint !== '' && <UserText variant="caption">{meetingPoint}</UserText>}
            {detailOf?.(index)}
          </>
        ),
      }))}
    />
  );
};
