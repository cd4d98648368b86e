export { common } from './common';
export { rentalCase } from './rentalCase';
export { team } from './team';
