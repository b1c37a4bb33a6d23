export const errors = {
  title: 'Something went wrong',
  offlineTitle: 'No connection',
  crash: 'Samoola could not show this screen. Your saved data is safe.',
  deviceStorage: 'Your phone could not save this change. Free some space and try again.',
  codes: {
    unreachable: 'We cannot reach Samoola. Check your connection and try again.',
    unauthorized: 'Your session ended, so you are now a new guest. Please try again.',
    rate_limited: 'Too many requests. Wait a minute and try again.',
    invalid_input: 'Something in what you entered was not accepted. Check it and try again.',
    not_found: 'This is no longer available.',
    duplicate_vin: 'A car with this VIN is already in your garage.',
    vehicle_limit_reached: 'Your garage holds 10 cars at most. Delete one to add another.',
    internal_error: 'The problem is on our side. Please try again.',
  },
  notFound: {
    route: {
      title: 'This link leads nowhere',
      message: 'It may be incomplete, or from a newer version of Samoola.',
    },
    part: {
      title: 'This part is not listed',
      message: 'It may have been withdrawn. Search for it by name or number.',
    },
    offers: {
      title: 'These offers are no longer listed',
      message: 'Search for the part to see its current offers.',
    },
    vehicle: {
      title: 'This car is not in your garage',
      message: 'It was deleted, or it belongs to an earlier guest session.',
    },
    quote: {
      title: 'This request is not available',
      message: 'It was deleted, or it belongs to an earlier guest session.',
    },
  },
};
