import type { HelpSection } from '@voiela/shared';

export const TAGS_HELP: HelpSection = {
  topic: { id: 'tags', title: { fr: 'Badges', en: 'Tags' } },
  articles: [
    {
      id: 'lost_tag',
      question: {
        fr: 'Mon badge est perdu ou volé, que faire ?',
        en: 'My tag is lost or stolen. What should I do?',
      },
      answer: {
        fr: 'Dans l’onglet Compte, ouvrez le badge et touchez « Déclarer perdu ou volé » sans attendre. Le service client est prévenu et confirme le blocage. Un passage au péage daté d’après votre déclaration est mis de côté pour vérification au lieu d’être facturé.',
        en: 'In the Account tab, open the tag and tap “Report lost or stolen” straight away. Customer service is told and confirms the block. A toll passage dated after your declaration is held for review instead of being billed.',
      },
    },
    {
      id: 'new_plate',
      question: {
        fr: 'Je change de voiture : comment modifier la plaque ?',
        en: 'I have a new car. How do I change the plate?',
      },
      answer: {
        fr: 'Dans l’onglet Compte, ouvrez le badge et modifiez son immatriculation. Vous pouvez aussi lui donner un nom. Si le nouveau véhicule relève d’une autre classe de péage, contactez le service client.',
        en: 'In the Account tab, open the tag and change its number plate. You can also give it a name. If the new vehicle is in another toll class, contact customer service.',
      },
    },
    {
      id: 'transfer_tag',
      question: {
        fr: 'Puis-je céder mon badge à quelqu’un ?',
        en: 'Can I transfer my tag to someone else?',
      },
      answer: {
        fr: 'Non. Un badge reste attaché à son titulaire, à qui ses passages sont facturés. L’autre personne doit souscrire son propre abonnement.',
        en: 'No. A tag stays with its holder, who is billed for its passages. The other person needs a subscription of their own.',
      },
    },
    {
      id: 'subscribe',
      question: {
        fr: 'Comment obtenir un badge de télépéage ?',
        en: 'How do I get a toll tag?',
      },
      answer: {
        fr: 'Ouvrez « Devenir client » pour comparer les formules. Le bouton « S’abonner » ouvre la page de souscription dans votre navigateur. Rien ne se paie dans l’application.',
        en: 'Open “Become a customer” to compare the plans. “Subscribe” opens the sign-up page in your browser. Nothing is paid in the app.',
      },
    },
  ],
};
