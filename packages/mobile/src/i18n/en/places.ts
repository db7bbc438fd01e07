export const places = {
  destination: {
    hint: 'A town, a postcode or an address, in France or Belgium.',
    recent: 'Recent searches',
    clearRecent: 'Clear history',
    emptyTitle: 'No address found',
    emptyMessage: 'Check the spelling, or enter the town only.',
  },
};
