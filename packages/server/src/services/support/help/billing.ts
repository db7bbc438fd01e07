import type { HelpSection } from '@voiela/shared';

export const BILLING_HELP: HelpSection = {
  topic: { id: 'billing', title: { fr: 'Factures', en: 'Invoices' } },
  articles: [
    {
      id: 'billing_schedule',
      question: {
        fr: 'Quand ma facture est-elle émise ?',
        en: 'When is my invoice issued?',
      },
      answer: {
        fr: 'Une fois le mois terminé, à l’heure de Paris. Une seule facture regroupe les péages, les stationnements et les frais de tous vos badges. Si vous ne devez rien, il n’y a pas de facture ce mois-là.',
        en: 'Once the month is over, in Paris time. One invoice covers the tolls, parking and fees of all your tags. If you owe nothing, there is no invoice for that month.',
      },
    },
    {
      id: 'invoice_pdf',
      question: {
        fr: 'Comment télécharger ou imprimer une facture ?',
        en: 'How do I download or print an invoice?',
      },
      answer: {
        fr: 'Depuis l’accueil, ouvrez Factures et touchez celle que vous cherchez. Vous pouvez alors enregistrer le PDF, le partager ou l’imprimer. Une facture déjà ouverte reste lisible sans réseau.',
        en: 'From Home, open Invoices and tap the one you need. You can then save the PDF, share it or print it. An invoice that you have opened stays readable without a network.',
      },
    },
    {
      id: 'dispute',
      question: {
        fr: 'Comment contester un péage ou un stationnement ?',
        en: 'How do I dispute a toll or parking charge?',
      },
      answer: {
        fr: 'Dans Consommation, touchez la ligne concernée, puis « Contester ce montant ». Son détail est joint à votre message. Si le service client vous donne raison, le remboursement prend la forme d’un avoir, visible sur cette ligne et dans Factures. Un montant pas encore facturé est simplement annulé.',
        en: 'In Consumption, tap the line, then “Dispute this charge”. Its details are attached to your message. If customer service agrees, the refund comes as a credit note, shown on that line and in Invoices. A charge not yet invoiced is simply cancelled.',
      },
    },
    {
      id: 'late_passage',
      question: {
        fr: 'Pourquoi un trajet manque-t-il, ou est-il facturé plus tard ?',
        en: 'Why is a journey missing, or billed later?',
      },
      answer: {
        fr: 'Un passage au péage s’affiche dès que la société d’autoroute nous l’a transmis. S’il nous parvient après la facture de son mois, il rejoint la suivante, et n’est jamais facturé deux fois. Chaque ligne de Consommation indique sa facture.',
        en: 'A toll passage shows once the motorway company has sent it to us. If it arrives after its month’s invoice, it joins the next one, and is never billed twice. Each line in Consumption names its invoice.',
      },
    },
    {
      id: 'plan_fee',
      question: {
        fr: 'Comment les frais d’abonnement sont-ils calculés ?',
        en: 'How is the plan’s fee worked out?',
      },
      answer: {
        fr: 'Ils sont comptés par badge. Selon votre formule, ils sont dus chaque mois où le badge est actif, ou seulement les mois où il a servi. Votre formule figure dans l’onglet Compte.',
        en: 'It is counted per tag. Depending on your plan, it is due every month in which the tag is active, or only in the months in which it was used. Your plan is shown in the Account tab.',
      },
    },
    {
      id: 'expense_claim',
      question: {
        fr: 'Comment préparer une note de frais ?',
        en: 'How do I prepare an expense claim?',
      },
      answer: {
        fr: 'Dans Consommation, ouvrez chaque ligne concernée et cochez « Dépense professionnelle ». Touchez ensuite « Relevé de trajets » et choisissez « Professionnelles ». Le relevé existe en PDF et en CSV, pour la période et le badge de votre choix. Ce n’est pas une facture.',
        en: 'In Consumption, open each business line and tick “Business expense”. Then tap “Trip report” and choose “Business only”. The report comes as PDF or CSV, for any period and tag. It is not an invoice.',
      },
    },
    {
      id: 'vat',
      question: {
        fr: 'Les montants incluent-ils la TVA ?',
        en: 'Do amounts include VAT?',
      },
      answer: {
        fr: 'Oui, les montants facturés incluent la TVA à 20 %. Elle est calculée une seule fois sur le total de la facture, où figure aussi le total hors taxes.',
        en: 'Yes, billed amounts include VAT at 20%. It is worked out once on the invoice’s total, and the invoice also shows the total before tax.',
      },
    },
  ],
};
