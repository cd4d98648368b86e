import type { CaseFile, SosPosition } from '@intercity/api-client';
import type { Point } from '@intercity/domain/distance';
import { drawMap, pathThrough } from '@intercity/domain/map-drawing';
import { placeOf } from '@intercity/domain/places';
import { POSITION_INTERVAL } from '@intercity/domain/tracking';
import type { ReactNode } from 'react';
import { useAnswer } from '../../api/queries';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { formatDateTime, formatPlace, t } from '../../i18n';

const MAP_SIZE = { width: 480, height: 250 };

const RouteMap = ({ placeIds, car }: { placeIds: string[]; car?: Point }): ReactNode => {
  const map = drawMap(placeIds.map(placeOf), car, MAP_SIZE);
  return (
    <svg className="map" viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`} aria-hidden>
      {Object.entries({ ...map.paths, route: pathThrough(map.stops) }).map(([layer, path]) => (
        <path key={layer} className={layer} d={path} />
      ))}
      {map.labels.map(({ place, x, y }) => (
        <text key={place.id} x={x} y={y}>
          {formatPlace(place.id)}
        </text>
      ))}
      {map.car && <circle cx={map.car.x} cy={map.car.y} r={7} />}
    </svg>
  );
};

const Whereabouts = ({ lat, lon, nearPlaceId }: SosPosition): ReactNode => (
  <span className="lines">
    {t('cases.near', { place: formatPlace(nearPlaceId) })}
    <code dir="ltr">{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</code>
  </span>
);

export const CasePositions = ({ file, tripId }: { file: CaseFile; tripId: string }): ReactNode => (
  <Card title={t('cases.position')}>
    {file.position && (
      <Fact label={t('cases.sosPosition')}>
        <Whereabouts {...file.position} />
      </Fact>
    )}
    <Loaded
      query={useAnswer('getTripPosition', { id: tripId }, { refetchInterval: POSITION_INTERVAL })}
    >
      {({ position }) => (
        <>
          {position ? (
            <>
              <Fact label={t('cases.car')}>
                <Whereabouts {...position} />
              </Fact>
              <Fact label={t('cases.lastSeen')}>{formatDateTime(position.recordedAt)}</Fact>
            </>
          ) : (
            <small>{t('cases.noPosition')}</small>
          )}
          <RouteMap placeIds={file.subject.placeIds} car={position ?? file.position ?? undefined} />
        </>
      )}
    </Loaded>
  </Card>
);
