import { BODIES } from './bodies';
import { type Landmark, LIGHTS, scenery } from './scenery';
import { cabinView, frontView, sideView } from './views';

export interface CarLook {
  body: keyof typeof BODIES;
  paint: string;
  landmark: Landmark;
  light: keyof typeof LIGHTS;
}

const picture = (shapes: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="570" viewBox="0 40 1280 760">
    <linearGradient id="gloss" x2="0" y2="1">
      <stop stop-color="#FFF" stop-opacity=".35"/><stop offset=".5" stop-color="#FFF" stop-opacity=".04"/>
      <stop offset=".62" stop-opacity=".04"/><stop offset="1" stop-opacity=".35"/>
    </linearGradient>
    <linearGradient id="glass" x2="0" y2="1">
      <stop stop-color="#4A6A88"/><stop offset="1" stop-color="#16222F"/>
    </linearGradient>
    ${shapes}</svg>`;

/** SVG drawings of a car from the side, from the front and from the driver's seat. */
export function drawCar({ body, paint, landmark, light }: CarLook): string[] {
  const backdrop = scenery(landmark, LIGHTS[light]);
  return [
    backdrop + sideView(BODIES[body], paint),
    backdrop + frontView(BODIES[body], paint),
    `<g transform="translate(0 -90)">${backdrop}</g>${cabinView(paint)}`,
  ].map(picture);
}
