import { PAGE_SIZE } from '@intercity/domain/limits';
import { matchPlaces, PLACE_QUERY_LENGTH } from '@intercity/domain/place-matcher';
import { Controller, Get, Query } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import * as In from '../http/request-fields';
import { type Page, ReturnsPage } from '../paging/paging';
import { PlaceView, toPlaceView } from './places.responses';

class PlaceQuery {
  @In.Text(PLACE_QUERY_LENGTH, { optional: true }) q: string = '';
  @In.WholeNumber(PAGE_SIZE, { optional: true }) limit: number = PAGE_SIZE.default;
  @In.PlaceId({ optional: true }) cursor?: string;
}

@Public()
@Controller('places')
export class PlacesController {
  @Get()
  @ReturnsPage(PlaceView)
  listPlaces(@Query() { q, limit, cursor }: PlaceQuery): Page<PlaceView> {
    const places = matchPlaces(q).map(({ place }) => place);
    const rest = places.slice(places.findIndex(({ id }) => id === cursor) + 1);
    const last = rest.length > limit ? rest[limit - 1] : undefined;
    return { items: rest.slice(0, limit).map(toPlaceView), nextCursor: last?.id ?? null };
  }
}
