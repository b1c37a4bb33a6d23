export const filters = {
  title: 'Filters',
  chipWithTotal: 'Filters · {{total}}',
  priceIn: 'Price ({{currency}})',
  minPrice: {
    label: 'Minimum price',
    placeholder: 'Min',
  },
  maxPrice: {
    label: 'Maximum price',
    placeholder: 'Max',
  },
  errors: {
    invalid: 'Enter a price, such as 150 or 149.50.',
    ambiguous: 'This price can be read two ways. Type it without a thousands separator.',
    inverted: 'The minimum must not be above the maximum.',
  },
  checkPrice: 'Correct the price to apply the filters.',
  maxDistance: 'Maximum distance (km)',
  anyDistance: 'Any',
  inStock: 'In stock only',
  stores: 'Shops',
  otherStores: 'Shops not in these results ({{total}})',
  apply: 'Apply',
  reset: 'Reset',
  hidden: {
    title: 'Your filters hide every offer',
    message: 'There are results, but none passes the filters that you set.',
    action: 'Reset filters',
  },
};
