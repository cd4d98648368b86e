export { common } from './common';
export { team } from './team';
