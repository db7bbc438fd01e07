import type { HelpSection } from '@voiela/shared';

export const PARKING_HELP: HelpSection = {
  topic: { id: 'parking', title: { fr: 'Parkings', en: 'Car parks' } },
  articles: [
    {
      id: 'barrier_timeout',
      question: {
        fr: 'La barrière ne s’ouvre pas, que faire ?',
        en: 'The barrier does not open. What should I do?',
      },
      answer: {
        fr: 'Sans réponse de la barrière après 20 secondes, l’application vous le dit : utilisez l’interphone de la borne, ou le numéro affiché. Une entrée qui a échoué ne coûte rien si vous n’êtes pas entré. Si la sortie échoue, le stationnement continue et vous pouvez réessayer.',
        en: 'If the barrier has not answered after 20 seconds, the app tells you: use the intercom at the barrier, or the number shown. A failed entry costs nothing if you did not drive in. If the exit fails, your stay keeps running and you can try again.',
      },
    },
    {
      id: 'enter_car_park',
      question: {
        fr: 'Comment entrer dans un parking avec l’application ?',
        en: 'How do I enter a car park with the app?',
      },
      answer: {
        fr: 'Dans l’onglet Carte, sous « Parkings badge », ouvrez un parking et touchez « Démarrer un stationnement ». Vérifiez le tarif et la hauteur, puis touchez « Entrer » devant la barrière. Pour repartir, touchez « Sortir » à la barrière de sortie. Le montant s’ajoute à votre facture mensuelle.',
        en: 'In the Map tab, under “Tag car parks”, open a car park and tap “Start session”. Check the tariff and height limit, then press “Enter” at the barrier. To leave, press “Exit” at the exit barrier. The amount is added to your monthly bill.',
      },
    },
    {
      id: 'enter_disabled',
      question: {
        fr: 'Pourquoi le bouton « Entrer » est-il grisé ?',
        en: 'Why is “Enter” disabled?',
      },
      answer: {
        fr: 'Il faut être à 300 m au plus du parking, avoir autorisé la localisation, et disposer d’un badge et d’un abonnement actifs. Un badge ne peut avoir qu’un stationnement en cours. L’écran indique la condition qui manque.',
        en: 'You must be within 300 m of the car park, allow location access, and have an active tag and subscription. A tag can have only one stay at a time. The screen says which condition is not met.',
      },
    },
    {
      id: 'offline_exit',
      question: {
        fr: 'Comment sortir s’il n’y a pas de réseau au sous-sol ?',
        en: 'How do I leave if there is no signal underground?',
      },
      answer: {
        fr: 'Votre demande de sortie est gardée et renvoyée dès que le réseau revient. Par sécurité, elle n’ouvre plus la barrière après deux minutes : l’application vous demande alors d’appuyer de nouveau. Si vous êtes sorti entre-temps grâce à l’interphone, le stationnement s’arrête à l’heure relevée par le parking.',
        en: 'Your exit request is kept and sent again as soon as the signal returns. For safety, it no longer lifts the barrier after two minutes: the app then asks you to press again. If you left meanwhile using the intercom, your stay ends at the time that the car park recorded.',
      },
    },
    {
      id: 'parking_price',
      question: {
        fr: 'Comment le prix du stationnement est-il calculé ?',
        en: 'How is a stay priced?',
      },
      answer: {
        fr: 'D’après les heures d’entrée et de sortie relevées par le parking. Vous payez le moins cher de ses forfaits (1, 2, 3, 4 ou 24 heures) qui couvre la durée, et le calcul repart toutes les 24 heures. Le stationnement compte dans le mois de la sortie.',
        en: 'From the entry and exit times that the car park recorded. You pay the cheapest of its rates (1, 2, 3, 4 or 24 hours) that covers the stay, starting again every 24 hours. A stay belongs to the month of its exit.',
      },
    },
  ],
};
