export const tracking = {
  title: 'Live trip',
  map: {
    route: 'Map of the route: {{stops}}',
    withCar: 'Map of the car on its route: {{stops}}',
    car: 'The car',
  },
  permission: {
    title: 'We need your location for this trip',
    denied:
      'Your passengers and their families follow the car for their safety, so a trip cannot start without your location. We share it only from Start until the trip ends.',
    switchedOff:
      'Location is switched off on this phone. Switch it on so that your passengers can follow the car, then try again.',
    openSettings: 'Open settings',
    showHow: 'How do I allow it?',
    inBrowser: 'Tap the icon beside the address, allow Location, then try again.',
  },
  notices: {},
} as const;
