import * as In from '../http/request-fields';

export class CancellationScope {
  @In.Flag({ optional: true, description: 'Also every later trip of the same weekly series.' })
  restOfSeries?: boolean;
}
