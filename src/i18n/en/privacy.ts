export const privacy = {
  title: 'What we store',
  introduction:
    'You use Samoola as a guest: no account, no password, no advertising and no tracking.',
  phone: {
    title: 'On this phone',
    items: {
      token: 'A random key that tells our server which guest you are.',
      choices: 'Your language, location, filters, favourites and last 20 searches.',
      drafts: 'Quote requests that you have not sent, with their photos.',
      copies:
        'Offline copies of your cars, requests and contact details, and of results from the last 24 hours.',
    },
  },
  server: {
    title: 'On our server',
    items: {
      vehicles: 'Your language and your cars, with their VINs.',
      contact: 'Your name, phone and e-mail, if you add them.',
      quotes:
        'Requests that you send, with their photos, replies and the location that you sent them from.',
      uploads: 'Photos of a request that failed to send, for about a day.',
      searches: 'Searches, and the location sent with them, are answered and not kept.',
    },
  },
  stores: {
    title: 'What stores see',
    items: {
      request:
        'Only requests sent within their reach: the description, OE number, photos and the car with its VIN.',
      distance: 'How far away you are, in whole kilometres.',
      contact: 'The name and phone that you put on that request, if any.',
    },
  },
  hidden: {
    title: 'What stores never see',
    items: {
      identity: 'Your exact location or your e-mail.',
      activity: 'Your searches, your favourites or other stores’ replies.',
    },
  },
  deletion:
    '“Delete my session data” in Settings removes all of this, except your language. A backup of our server keeps its copy until that backup is replaced, and a store may keep what it has already read.',
};
