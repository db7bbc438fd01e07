export const billing = {
  allTags: 'Tous les badges',
  invoice: 'Facture',
  creditNote: 'Avoir',
  consumption: {
    title: 'Consommation',
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    chart: 'Dépenses par mois',
    emptyTitle: 'Aucun passage ce mois-ci',
    emptyPastTitle: 'Aucun passage en {{month}}',
    emptyMessage:
      'Un péage récent peut mettre quelques jours à apparaître. Touchez le graphique pour changer de mois.',
  },
  charge: {
    title: 'Dépense',
    kind: { toll: 'Passage au péage', parking: 'Stationnement' },
    status: {
      pending: 'Pas encore facturé',
      invoiced: 'Facture {{number}}',
      held: 'En cours de vérification',
      cancelled: 'Annulé, non facturé',
      credited: 'Avoir {{number}}',
    },
    explanation: {
      pending: 'Ce montant figurera sur une prochaine facture.',
      held: 'Ce passage est postérieur à la déclaration de perte du badge. Il n’est pas facturé pendant que nous le vérifions.',
      cancelled:
        'Nous avons annulé ce montant. Il ne figurera sur aucune facture.',
      credited: 'Ce montant vous a été crédité par un avoir.',
    },
    business: 'Dépense professionnelle',
    businessHint: 'À inclure dans vos notes de frais',
    businessShort: 'Pro',
    date: 'Date',
    entry: 'Entrée',
    exit: 'Sortie',
    duration: 'Durée',
    vehicleClass: 'Classe du véhicule',
    tag: 'Badge',
    reference: 'Référence',
    documents: 'Documents',
  },
  invoices: {
    title: 'Factures',
    status: {
      paid: 'Payée',
      due: 'À régler le {{date}}',
      overdue: 'En retard',
    },
    remaining: 'reste {{amount}}',
    inCredit: '{{amount}} en votre faveur',
    emptyTitle: 'Aucune facture pour le moment',
    emptyMessage:
      'Vos factures arrivent ici en début de mois, dès qu’un montant est dû.',
  },
  report: {
    title: 'Relevé de trajets',
    intro:
      'Vos péages et parkings, TVA détaillée. Ce relevé n’est pas une facture.',
    period: 'Période',
    from: 'Du',
    to: 'Au',
    charges: 'Dépenses',
    allCharges: 'Toutes',
    businessOnly: 'Professionnelles',
    format: 'Format',
    formatHint: {
      pdf: 'À lire, imprimer ou envoyer',
      csv: 'À ouvrir dans un tableur',
    },
    download: 'Télécharger le relevé',
  },
  document: {
    share: 'Partager',
    shareFile: 'Envoyer',
    printFile: 'Imprimer',
    exportFile: 'Télécharger',
    saved: 'Document enregistré.',
    actionFailed: 'Cette action n’a pas abouti. Réessayez.',
    readyTitle: 'Votre fichier est prêt',
    readyMessage: 'Envoyez-le ou téléchargez-le pour l’ouvrir dans un tableur.',
    unreadableTitle: 'Document illisible',
    unreadableMessage: 'Réessayez pour le télécharger à nouveau.',
  },
};

export const billingErrors = {
  report_too_large:
    'Ce relevé est trop long. Choisissez une période plus courte.',
};
