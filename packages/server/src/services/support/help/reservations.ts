import type { HelpSection } from '@voiela/shared';

export const RESERVATIONS_HELP: HelpSection = {
  topic: {
    id: 'reservations',
    title: { fr: 'Réservations', en: 'Reservations' },
  },
  articles: [
    {
      id: 'reserve',
      question: {
        fr: 'Faut-il être abonné pour réserver une place ?',
        en: 'Do I need a subscription to reserve a space?',
      },
      answer: {
        fr: 'Non. Dans l’onglet Trajets, touchez « Réserver une place », choisissez un parking partenaire, puis vos horaires. Sans compte, une adresse e-mail et une immatriculation suffisent. Le code d’accès et l’adresse restent lisibles dans l’onglet Trajets, même sans réseau.',
        en: 'No. In the Trips tab, tap “Reserve parking”, choose a partner car park, then your times. Without an account, an email address and a number plate are enough. The access code and address stay readable in the Trips tab, even without a network.',
      },
    },
    {
      id: 'pay_reservation',
      question: {
        fr: 'Comment payer une réservation ?',
        en: 'How do I pay for a reservation?',
      },
      answer: {
        fr: 'Vous réglez le partenaire sur place, au parking. La réservation ne figure pas sur votre facture de télépéage. Si le prix change avant votre confirmation, le nouveau prix vous est d’abord présenté.',
        en: 'You pay the partner at the car park. A reservation is not on your toll invoice. If the price changes before you confirm, you are shown the new price first.',
      },
    },
    {
      id: 'cancel_reservation',
      question: {
        fr: 'Puis-je annuler une réservation ?',
        en: 'Can I cancel a reservation?',
      },
      answer: {
        fr: 'Oui, jusqu’à son heure de début. Ouvrez-la dans l’onglet Trajets et touchez « Annuler la réservation ». L’annulation demande une connexion.',
        en: 'Yes, until its start time. Open it in the Trips tab and tap “Cancel reservation”. A cancellation needs a connection.',
      },
    },
    {
      id: 'pending_reservation',
      question: {
        fr: 'Pourquoi ma réservation est-elle en attente ?',
        en: 'Why is my reservation pending?',
      },
      answer: {
        fr: 'Le partenaire n’a pas encore répondu. Nous le relançons automatiquement : inutile de réserver une seconde fois. Le code d’accès s’affiche dès la confirmation.',
        en: 'The partner has not answered yet. We ask again automatically, so there is no need to book twice. The access code shows once it is confirmed.',
      },
    },
  ],
};
