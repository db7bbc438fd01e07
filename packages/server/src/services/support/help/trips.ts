import type { HelpSection } from '@voiela/shared';

export const TRIPS_HELP: HelpSection = {
  topic: {
    id: 'trips',
    title: { fr: 'Carte et trajets', en: 'Map and trips' },
  },
  articles: [
    {
      id: 'toll_estimate',
      question: {
        fr: 'Pourquoi le péage indique-t-il « au moins » ?',
        en: 'Why does the toll say “at least”?',
      },
      answer: {
        fr: 'Chaque section est chiffrée d’après le tarif publié pour la classe de votre véhicule, jamais au kilomètre. Quand un tarif nous manque, la section est signalée et le total devient un minimum. Un prix inconnu n’est jamais présenté comme gratuit.',
        en: 'Each section is priced from the published tariff for your vehicle’s class, never by the kilometre. When we lack a tariff, that section is named and the total becomes a minimum. An unknown price is never shown as free.',
      },
    },
    {
      id: 'energy_cost',
      question: {
        fr: 'Comment le coût du carburant est-il estimé ?',
        en: 'How is the fuel cost estimated?',
      },
      answer: {
        fr: 'Nous multiplions la distance par la consommation de votre véhicule et par le prix moyen récent près du départ. Ainsi, 200 km à 6 L/100 km et 1,80 € le litre coûtent 21,60 €. Sans prix récent, ou pour l’électricité, un prix par défaut s’applique. Le prix retenu est toujours affiché. Touchez-le pour saisir le vôtre.',
        en: 'We multiply the distance by your vehicle’s consumption and by the recent average price near the start. So 200 km at 6 L/100 km and €1.80 a litre cost €21.60. With no recent price, or for electricity, a default price applies. The price used is always shown. Tap it to enter your own.',
      },
    },
    {
      id: 'vehicle_class',
      question: {
        fr: 'Quelle est la classe de péage de mon véhicule ?',
        en: 'Which toll class is my vehicle in?',
      },
      answer: {
        fr: 'Classe 1 : jusqu’à 2 m de haut et 3,5 tonnes.\nClasse 2 : entre 2 et 3 m, jusqu’à 3,5 tonnes.\nClasse 3 : deux essieux, dès 3 m ou plus de 3,5 tonnes.\nClasse 4 : trois essieux ou plus, dès 3 m ou plus de 3,5 tonnes.\nClasse 5 : motos.\nSans véhicule enregistré, l’estimation vaut pour une voiture.',
        en: 'Class 1: up to 2 m high and 3.5 tonnes.\nClass 2: between 2 and 3 m, up to 3.5 tonnes.\nClass 3: two axles, from 3 m or over 3.5 tonnes.\nClass 4: three or more axles, from 3 m or over 3.5 tonnes.\nClass 5: motorcycles.\nWith no vehicle saved, the estimate is for a car.',
      },
    },
    {
      id: 'fuel_prices',
      question: {
        fr: 'Les prix des carburants sont-ils à jour ?',
        en: 'Are fuel prices up to date?',
      },
      answer: {
        fr: 'Ils proviennent des déclarations publiques des stations, et chacun affiche sa date. Au-delà de 7 jours, il porte la mention « Prix peut-être dépassé ». Seul le prix à la pompe fait foi.',
        en: 'They come from the stations’ public declarations, and each shows its date. After 7 days, a price is marked “May be outdated”. The price at the pump is the one that counts.',
      },
    },
    {
      id: 'ev_chargers',
      question: {
        fr: 'Comment trouver une borne de recharge adaptée ?',
        en: 'How do I find a suitable EV charger?',
      },
      answer: {
        fr: 'Dans l’onglet Carte, choisissez « Recharge », puis filtrez par prise et par puissance. Le nombre de points libres n’apparaît que si l’information date de moins d’une heure, et le prix que si le réseau le publie.',
        en: 'In the Map tab, choose “EV charging”, then filter by connector and power. The number of free points shows only if it is less than an hour old, and the price only if the network publishes it.',
      },
    },
    {
      id: 'navigation_app',
      question: {
        fr: 'Puis-je être guidé par Waze ou Google Maps ?',
        en: 'Can I navigate with Waze or Google Maps?',
      },
      answer: {
        fr: 'Oui. Dans le Menu, ouvrez « Application de navigation » et faites votre choix. Elle s’ouvrira avec votre destination depuis un lieu ou un trajet.',
        en: 'Yes. In the Menu, open “Navigation app” and make your choice. It then opens with your destination from any place or trip.',
      },
    },
  ],
};
