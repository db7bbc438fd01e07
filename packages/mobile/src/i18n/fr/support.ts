export const support = {
  help: {
    title: 'Aide',
    search: 'Rechercher dans l’aide',
    allTopics: 'Tout',
    emptyTitle: 'Aucune réponse trouvée',
    emptyMessage: 'Essayez avec moins de mots, ou écrivez-nous.',
  },
};

export const supportErrors = {};
