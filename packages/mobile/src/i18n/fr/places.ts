export const places = {
  destination: {
    hint: 'Une ville, un code postal ou une adresse, en France ou en Belgique.',
    recent: 'Recherches récentes',
    clearRecent: 'Effacer l’historique',
    emptyTitle: 'Aucune adresse trouvée',
    emptyMessage: 'Vérifiez l’orthographe, ou saisissez seulement la ville.',
  },
};
