export { openAppTracker as tracker } from './openAppTracker';
