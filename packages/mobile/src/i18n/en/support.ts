export const support = {
  help: {
    title: 'Help',
    search: 'Search help',
    allTopics: 'All',
    emptyTitle: 'No answer found',
    emptyMessage: 'Try fewer words, or write to us.',
  },
};

export const supportErrors = {};
