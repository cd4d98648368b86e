import { registerRootComponent } from 'expo';
import { App } from './src/App';
// The phone can wake the tracking task without drawing a screen.
import './src/location/tracker';

registerRootComponent(App);
