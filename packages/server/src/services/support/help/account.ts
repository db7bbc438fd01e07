import type { HelpSection } from '@voiela/shared';

export const ACCOUNT_HELP: HelpSection = {
  topic: { id: 'account', title: { fr: 'Compte', en: 'Account' } },
  articles: [
    {
      id: 'password',
      question: {
        fr: 'Mot de passe oublié ou compte verrouillé : que faire ?',
        en: 'What if I forgot my password or my account is locked?',
      },
      answer: {
        fr: 'Sur l’écran de connexion, touchez « Mot de passe oublié ? » : vous recevez par e-mail un lien valable une heure. Il sert aussi à choisir un premier mot de passe. Après plusieurs essais manqués, le compte est verrouillé pendant 15 minutes.',
        en: 'On the sign-in screen, tap “Forgot password?” and we email you a link that is valid for one hour. It also lets you set a first password. After several failed attempts, the account is locked for 15 minutes.',
      },
    },
    {
      id: 'edit_profile',
      question: {
        fr: 'Comment modifier mes coordonnées ?',
        en: 'How do I change my contact details?',
      },
      answer: {
        fr: 'Votre nom, votre téléphone et votre adresse postale se modifient dans l’onglet Compte, avec le crayon à côté de votre nom. Changer d’adresse e-mail demande votre mot de passe, puis un lien envoyé à la nouvelle adresse. Après un déménagement, les factures déjà émises gardent l’ancienne adresse.',
        en: 'Change your name, phone number and postal address in the Account tab, with the pencil beside your name. Changing your email needs your password, then a link sent to the new address. After a move, invoices already issued keep the old address.',
      },
    },
    {
      id: 'offline',
      question: {
        fr: 'Que puis-je consulter hors ligne ?',
        en: 'What can I see offline?',
      },
      answer: {
        fr: 'Sans réseau, vous retrouvez la consommation et les factures déjà chargées, vos trajets enregistrés, vos codes de réservation et cette aide. Les recherches et les nouvelles réservations demandent une connexion. Un message non envoyé vous attend dans « Mes demandes ».',
        en: 'Without a network you still have the consumption and invoices already loaded, your saved trips, your reservation codes and this help. Searches and new bookings need a connection. A message that was not sent waits in “My requests”.',
      },
    },
    {
      id: 'location',
      question: {
        fr: 'Dois-je autoriser la localisation ?',
        en: 'Do I have to allow location access?',
      },
      answer: {
        fr: 'Seulement pour entrer dans un parking avec l’application, afin de vérifier que vous êtes sur place. Pour la carte et les trajets, vous pouvez saisir une adresse à la place de votre position.',
        en: 'Only to enter a car park with the app, which checks that you are there. For the map and trips, you can type an address instead of using your position.',
      },
    },
    {
      id: 'terminate',
      question: {
        fr: 'Comment résilier mon abonnement ?',
        en: 'How do I end my subscription?',
      },
      answer: {
        fr: 'En bas de l’onglet Compte, touchez « Résilier mon contrat ». Les péages et stationnements antérieurs à la fin du contrat restent facturés.',
        en: 'At the bottom of the Account tab, tap “End my contract”. Tolls and parking from before the contract ends are still billed.',
      },
    },
    {
      id: 'personal_data',
      question: {
        fr: 'Comment exporter mes données ou supprimer mon compte ?',
        en: 'How do I export my data or delete my account?',
      },
      answer: {
        fr: 'Les deux se font dans l’onglet Compte. Après la suppression, vos factures sont conservées comme la loi l’exige, et les sommes dues restent à régler.',
        en: 'Both are in the Account tab. After deletion, your invoices are kept as the law requires, and anything you owe remains due.',
      },
    },
  ],
};
