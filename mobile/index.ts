import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepListsDrawing } from './src/device/listScheduling';
// The phone can wake the tracking task without drawing a screen.
import './src/location/tracker';

keepListsDrawing();
registerRootComponent(App);
