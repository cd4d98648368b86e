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
  arrival: 'Estimated arrival in {{placeId, place}}',
  pickup: 'Expected in {{placeId, place}}',
  reached: 'The car has reached or passed {{placeId, place}}',
  near: 'Live · near {{placeId, place}}',
  stale: 'Last seen near {{placeId, place}}, {{minutes, duration}} ago. The signal may be weak.',
  abroad: "The driver's phone reports a place outside Egypt, so times follow the timetable.",
  noPosition: "We are waiting for the car's first position.",
  notStarted: 'The car appears on the map once the driver starts the trip.',
  completed: 'The trip has ended, and tracking has stopped.',
  cancelled: 'The trip was cancelled, and tracking has stopped.',
  service: {
    title: 'Your trip is under way',
    message: 'Your passengers see your location until you end the trip.',
  },
  blocked: {
    toast: 'Your location is not being shared. Open Live trip to turn it on.',
    message: 'Your passengers cannot see where the car is.',
    allow: 'Share my location',
  },
  share: {
    start: 'Share',
    message: 'Follow my trip live: {{route}}',
    active:
      'Anyone with your link can follow the car until $t(rules.sharedAfterEnd) after the trip ends.',
    stop: 'Stop sharing',
    stopped: 'Your link no longer works',
  },
  sos: {
    call: 'SOS {{number}}',
    waiting:
      'We will alert our team as soon as there is a connection. Calling {{number}} needs no internet.',
    delivered: 'Our team has your alert. If you are in danger, stay on the line with {{number}}.',
    refused: 'We could not alert our team about this trip. Call {{number}}.',
  },
  reminders: {
    channel: 'Departure and pickup reminders',
    trip: {
      title: 'You are driving soon',
      message: 'Your trip leaves {{placeId, place}} at {{at, clock}}.',
    },
    booking: {
      title: 'Your ride is coming up',
      message: 'Be at the meeting point in {{placeId, place}} before {{at, clock}}.',
    },
    rental: {
      title: 'The car handover is coming up',
      message: 'It is at {{at, clock}} in {{placeId, place}}. Bring your ID.',
    },
  },
  notices: {},
} as const;
