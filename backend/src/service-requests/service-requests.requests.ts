import type { CalendarDate } from '@intercity/domain/calendar';
import type { Piastres, Pounds } from '@intercity/domain/money';
import {
  OFFER_MESSAGE_LENGTH,
  SERVICE_DESCRIPTION_LENGTH,
  SERVICE_PRICE_POUNDS,
} from '@intercity/domain/service-jobs';
import * as In from '../http/request-fields';

export class NewServiceRequest {
  @In.CityId() originPlaceId!: string;
  @In.CityId() destPlaceId!: string;
  @In.CalendarDate() date!: CalendarDate;
  @In.Text(SERVICE_DESCRIPTION_LENGTH) description!: string;
  @In.Pounds(SERVICE_PRICE_POUNDS) budget!: Pounds;
}

export class NewOffer {
  @In.Pounds(SERVICE_PRICE_POUNDS) price!: Pounds;
  @In.Text(OFFER_MESSAGE_LENGTH, { optional: true }) message: string = '';
}

export class ServiceCancellation {
  @In.ShownAmount() expectedRefund?: Piastres;
}
