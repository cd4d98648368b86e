import { matchPlaces, PLACE_QUERY_LENGTH } from '@intercity/domain/place-matcher';
import { Controller, Get, Query } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import * as In from '../http/request-fields';
import { type Page, PageLimit, pageWithin, ReturnsPage } from '../paging/paging';
import { PlaceView, toPlaceView } from './places.responses';

class PlaceQuery extends PageLimit {
  @In.Text(PLACE_QUERY_LENGTH, { optional: true }) q: string = '';
  @In.PlaceId({ optional: true }) cursor?: string;
}

@Public()
@Controller('places')
export class PlacesController {
  @Get()
  @ReturnsPage(PlaceView)
  listPlaces(@Query() query: PlaceQuery): Page<PlaceView> {
    const places = matchPlaces(query.q).map(({ place }) => toPlaceView(place));
    return pageWithin(places, query);
  }
}
