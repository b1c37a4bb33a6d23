export const favourites = {
  title: 'Favourites',
  save: 'Save',
  saved: 'Saved',
  saveOffer: 'Save the offer from {{name}}',
  removeOffer: 'Remove the offer from {{name}} from favourites',
  remove: 'Remove {{name}} from favourites',
  removed: 'Removed from favourites',
  undo: 'Undo',
  previousPrice: 'Was {{amount}}',
  savedPrice: 'Price when saved',
  unlisted: 'No longer listed',
  empty: {
    title: 'No favourites yet',
    message: 'Tap the star on a part or an offer to keep it here and follow its price.',
  },
};
