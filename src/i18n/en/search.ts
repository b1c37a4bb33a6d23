export const search = {
  title: 'Search',
  modeLabel: 'Search by',
  modes: {
    name: 'Name',
    oe: 'OE',
    sku: 'SKU',
    barcode: 'Barcode',
  },
  placeholders: {
    name: 'Which part do you need?',
    oe: 'Original part number',
    sku: 'Store’s item code',
    barcode: '8 to 14 digits',
  },
  barcodeErrors: {
    not_digits: 'A barcode has digits only. For letters, choose OE or SKU.',
    too_short: 'A barcode has 8 to 14 digits. You have typed {{length}}.',
    too_long: 'A barcode has at most 14 digits. You have typed {{length}}.',
  },
  recent: 'Recent searches',
  clear: 'Clear',
  clearRecent: 'Clear recent searches',
  showAll: 'Show all {{total}}',
  browse: 'Browse by category',
  category: 'Category: {{category}}',
  leaveCategory: 'Leave the category {{category}}',
  partCount_one: '{{count}} part',
  partCount_other: '{{count}} parts',
  partCountOrMore: '{{minimum}} parts',
  partialMatch: 'Partial match',
  corrected: 'Showing results for “{{query}}”',
  omitted: 'No part has every word. Showing results without “{{words}}”.',
  loadingMore: 'Loading more parts',
  loadMoreFailed: 'We could not load more parts.',
  noMatches: {
    title: 'No matches',
    name: 'No store lists this part yet. Send a photo, and nearby stores will reply with a price.',
    oe: 'No store lists this number yet. Send a photo, and nearby stores will reply with a price.',
    sku: 'No store lists this code yet. Send a photo, and nearby stores will reply with a price.',
    barcode:
      'No store lists this barcode yet. Send a photo, and nearby stores will reply with a price.',
    category: 'Nothing in this category is listed yet. Search by name, or ask nearby stores.',
    vehicleCategory:
      'Nothing in this category is listed for your car yet. Search by name, or ask nearby stores.',
  },
  otherMode: {
    name: {
      message: 'But there is a part with this name.',
      action: 'Search by name',
    },
    oe: {
      message: 'But there is a part with this OE number.',
      action: 'Search by OE number',
    },
    sku: {
      message: 'But there is a part with this SKU.',
      action: 'Search by SKU',
    },
    barcode: {
      message: 'But there is a part with this barcode.',
      action: 'Search by barcode',
    },
  },
  quoteDescriptions: {
    oe: 'Part with OE number {{number}}',
    sku: 'Part with SKU {{number}}',
    barcode: 'Part with barcode {{number}}',
  },
  scanner: {
    title: 'Scan barcode',
    rationale:
      'Point the camera at the barcode on the box to find the part. No picture is taken or sent.',
    aim: 'Hold the barcode inside the frame',
    otherCode: 'Try the barcode that has 8 to 14 digits',
    typeInstead: 'Type the digits instead',
  },
};
