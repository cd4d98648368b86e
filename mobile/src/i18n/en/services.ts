export const services = {
  title: 'Transport request',
  lists: {
    mine: {
      name: 'My requests',
      emptyTitle: 'Need something moved?',
      emptyMessage: 'Describe the people or cargo and your budget. Verified drivers send offers.',
    },
    open: {
      name: 'Find jobs',
      emptyTitle: 'No open requests',
      emptyMessage: 'Nobody is waiting for an offer. Check again later.',
    },
    offered: {
      name: 'My offers',
      emptyTitle: 'No offers sent',
      emptyMessage: 'Choose a request under Find jobs and name your price.',
    },
  },
  status: { open: 'Taking offers', accepted: 'Agreed', done: 'Done', cancelled: 'Cancelled' },
  offers_one: '1 offer',
  offers_other: '{{count}} offers',
  form: {
    title: 'Request transport',
    from: 'From',
    to: 'To',
    date: 'Date',
    description: 'Passengers or cargo',
    descriptionHint: 'How many people, or what and how big. Every verified driver can read this.',
    budget: 'Budget',
    budgetHint: 'Nothing is held until you accept an offer.',
    send: 'Ask for offers',
  },
  noOffers: { title: 'No offers yet', message: 'We will tell you as soon as a driver sends one.' },
  offer: {
    make: 'Make an offer',
    price: 'Price',
    earning: 'You receive {{earning, money}} after the {{fee}}% fee.',
    message: 'Message',
    send: 'Send offer',
    withdraw: 'Withdraw offer',
    choose: 'Choose this offer',
    accept: 'Accept offer',
    terms: 'The price is held until the job is done.',
  },
  cancelling: {
    free: 'Cancel free until {{until, moment}}; after that, {{percent}}% comes back.',
    late: 'Free cancellation has ended: if you accept and then cancel, {{percent}}% comes back.',
  },
  myOffer: {
    sent: 'Your offer of {{price, pounds}} is waiting for an answer.',
    accepted: 'Your offer of {{price, pounds}} was accepted.',
    rejected: 'Your offer of {{price, pounds}} is closed.',
  },
  job: {
    price: 'Agreed price',
    refund: 'Refunded',
    agreed: {
      requester:
        'Your money is held. If nobody marks the job by {{dueAt, moment}}, it comes back to you.',
      driver: 'The money is held. Mark the job delivered by {{dueAt, moment}}, or it is refunded.',
    },
    delivered: {
      requester:
        'The driver marked this delivered, and is paid on {{dueAt, moment}} unless you report a problem.',
      driver:
        'You are paid when the requester confirms, or on {{dueAt, moment}} if no problem is reported.',
    },
  },
  finish: {
    requester: {
      label: 'Mark done and pay',
      title: 'Is the job done?',
      message: 'The {{price, pounds}} that is held will be paid now.',
    },
    driver: {
      label: 'Mark delivered',
      title: 'Have you delivered?',
      message: 'We will ask the requester to confirm the payment of {{price, pounds}}.',
    },
  },
  cancelRequest: {
    label: 'Cancel request',
    title: 'Cancel this request?',
    message: 'Drivers will no longer see it. It costs nothing.',
  },
  cancelJob: {
    label: 'Cancel job',
    title: 'Cancel this job?',
    requester: 'You get back {{refund, money}} of {{price, pounds}}.',
    driver: 'The requester gets all {{refund, money}} back, and you are not paid.',
  },
  notices: {
    offer_received:
      'New offer of {{amount, money}} for {{fromPlaceId, place}} to {{toPlaceId, place}}.',
    offer_accepted: 'Your offer for {{fromPlaceId, place}} to {{toPlaceId, place}} was accepted.',
    offer_rejected:
      'The request for {{fromPlaceId, place}} to {{toPlaceId, place}} closed without your offer.',
    service_request_expired:
      'Your request for {{fromPlaceId, place}} to {{toPlaceId, place}} ended with no offer accepted.',
    job_delivered:
      'The driver marked {{fromPlaceId, place}} to {{toPlaceId, place}} delivered. Please confirm.',
    job_paid: 'You received {{amount, money}} for {{fromPlaceId, place}} to {{toPlaceId, place}}.',
    job_completed: 'The job to {{toPlaceId, place}} is done. You paid {{amount, money}}.',
    job_cancelled: 'The job from {{fromPlaceId, place}} to {{toPlaceId, place}} is cancelled.',
    job_refunded:
      'The job to {{toPlaceId, place}} is cancelled. {{amount, money}} is back in your wallet.',
  },
} as const;
