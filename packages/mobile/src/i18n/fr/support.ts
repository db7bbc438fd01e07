export const support = {
  send: 'Envoyer',
  help: {
    title: 'Aide',
    search: 'Rechercher dans l’aide',
    allTopics: 'Tout',
    emptyTitle: 'Aucune réponse trouvée',
    emptyMessage: 'Essayez avec moins de mots.',
  },
  contact: {
    title: 'Nous contacter',
    call: 'Appeler le service client',
    email: 'E-mail pour la réponse',
    subject: 'Objet',
    message: 'Message',
    placeholder: 'Comment pouvons-nous vous aider ?',
  },
  attachment: {
    label: 'Pièce jointe (facultatif)',
    hint: 'Une photo ou un PDF de 10 Mo au plus.',
    sources: {
      camera: 'Appareil photo',
      photo_library: 'Galerie',
      document: 'PDF',
    },
    photo: 'Photo jointe',
    pdf: 'PDF joint',
    remove: 'Retirer la pièce jointe',
    pickFailed:
      'Impossible de joindre ce fichier. Vérifiez les autorisations de Voielà dans les réglages du téléphone.',
  },
  dispute: {
    action: 'Contester ce montant',
    title: 'Contestation',
    section: 'Votre contestation',
    subject: {
      toll: 'Contestation d’un péage',
      parking: 'Contestation d’un stationnement',
    },
    placeholder: 'Dites-nous ce qui vous semble inexact.',
  },
  tickets: {
    title: 'Mes demandes',
    create: 'Nouvelle demande',
    emptyTitle: 'Aucune demande',
    emptyMessage:
      'Vos messages au service client s’afficheront ici, avec leur référence.',
  },
  ticket: {
    titles: {
      sent: 'Demande envoyée',
      sending: 'Votre demande',
      failed: 'Échec de l’envoi',
    },
    states: {
      sent: 'Envoyée',
      sending: 'Envoi en cours',
      failed: 'Non envoyée, à réessayer',
    },
    reference: 'Référence',
    replyNotice: 'Le service client vous répond par e-mail, à {{email}}.',
    sendingNotice: 'Vous pouvez quitter cet écran pendant l’envoi.',
    failedNotice: '{{reason}} Votre demande reste sur ce téléphone.',
    discardTitle: 'Supprimer cette demande ?',
    discardMessage:
      'Son texte et sa pièce jointe seront retirés de ce téléphone.',
  },
  suggestion: {
    title: 'Une idée ?',
    intro:
      'Dites-nous ce qui vous manque, ou ce que Voielà pourrait mieux faire.',
    label: 'Votre suggestion',
    hint: 'Pour obtenir une réponse, passez par « Nous contacter ».',
    sent: 'Merci, votre suggestion a bien été envoyée.',
  },
};

export const supportErrors = {
  attachment_too_large:
    'Ce fichier dépasse 10 Mo. Choisissez-en un plus léger.',
  unsupported_attachment:
    'La pièce jointe n’était pas une photo ou un PDF lisible. Remplacez-la ou retirez-la, puis réessayez.',
};
