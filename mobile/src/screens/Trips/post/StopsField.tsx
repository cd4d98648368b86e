import { bestLegFor, STOPS_BETWEEN, townsOnTheWay } from '@intercity/domain/trip-route';
import { type ReactNode, useMemo, useState } from 'react';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { Field } from '../../../components/inputs/Field';
import { PlacePickerModal } from '../../../components/inputs/PlacePickerModal';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Binding } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { formatPlace } from '../../../i18n/format';
import type { TripDraft } from './draft';
import { MeetingPointField } from './MeetingPointField';

interface StopsFieldProps extends Binding<TripDraft['stops']> {
  /** The whole route, with its two ends. */
  placeIds: string[];
  isFixed?: boolean;
}

const TownChoices = ({
  route,
  onChoose,
}: {
  route: string;
  onChoose(placeId: string): void;
}): ReactNode => {
  const [isPicking, setPicking] = useState(false);
  const towns = useMemo(() => townsOnTheWay(route.split(',')), [route]);
  return (
    <Row wrap>
      {towns.map((placeId) => (
        <Chip
          key={placeId}
          icon="add"
          label={formatPlace(placeId)}
          onPress={() => onChoose(placeId)}
        />
      ))}
      <Chip icon="search" label={t('trips.post.otherTown')} onPress={() => setPicking(true)} />
      {isPicking && (
        <PlacePickerModal
          title={t('trips.post.stops')}
          onChoose={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </Row>
  );
};

export const StopsField = ({
  value: stops,
  onChange,
  error,
  placeIds,
  isFixed,
}: StopsFieldProps): ReactNode => {
  if (isFixed && stops.length === 0) return null;

  const add = (placeId: string): void => {
    if (placeIds.includes(placeId)) return;
    const position = bestLegFor(placeIds, placeId);
    const stop = { placeId, meetingPoint: '', extraMinutes: 0 };
    onChange([...stops.slice(0, position), stop, ...stops.slice(position)]);
  };

  return (
    <Field error={error}>
      <Card title={t('trips.post.stops')}>
        {!isFixed && (
          <Text variant="caption">{t('trips.post.stopsHint', { max: STOPS_BETWEEN.max })}</Text>
        )}
        {stops.map((stop) => (
          <Stack key={stop.placeId} gap="xs">
            <Row>
              <Text variant="strong" tone="accent" grow>
                {formatPlace(stop.placeId)}
              </Text>
              {!isFixed && (
                <IconButton
                  icon="close"
                  label={t('trips.post.removeStop', { placeId: stop.placeId })}
                  onPress={() => onChange(stops.filter((other) => other !== stop))}
                />
              )}
            </Row>
            <MeetingPointField
              placeId={stop.placeId}
              label={t('trips.post.meetingPointIn', { placeId: stop.placeId })}
              value={stop.meetingPoint}
              onChange={(meetingPoint) =>
                onChange(stops.map((other) => (other === stop ? { ...stop, meetingPoint } : other)))
              }
            />
          </Stack>
        ))}
        {!isFixed && stops.length < STOPS_BETWEEN.max && (
          <TownChoices route={placeIds.join()} onChoose={add} />
        )}
      </Card>
    </Field>
  );
};
