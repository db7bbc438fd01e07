// The demo's motorways, each as its number and the towns along its real course.

export interface Motorway {
  ref: string;
  townNames: string[];
  /** Priced by entry and exit. */
  isToll: boolean;
  /** An open barrier on each leg of a motorway that is not a closed system. */
  barrier?: { name: string; priceCents: number };
  /** Fixes the distance between the centres of the first and last towns. */
  lengthKm?: number;
}

const TOLL_COURSES = [
  'A1: Senlis, Compiègne, Roye, Péronne, Bapaume, Arras, Hénin-Beaumont',
  'A2: Péronne, Cambrai, Valenciennes',
  'A4: Meaux, Château-Thierry, Reims, Châlons-en-Champagne, Sainte-Menehould, Verdun, Metz, Saint-Avold, Sarre-Union, Saverne, Brumath',
  'A5: Melun, Montereau-Fault-Yonne, Sens, Troyes, Chaumont, Langres',
  'A6: Corbeil-Essonnes, Nemours, Courtenay, Auxerre, Avallon, Pouilly-en-Auxois, Beaune, Chalon-sur-Saône, Tournus, Mâcon, Villefranche-sur-Saône',
  'A7: Vienne, Roussillon, Valence, Montélimar, Bollène, Orange, Avignon, Cavaillon, Salon-de-Provence, Rognac',
  'A8: Aix-en-Provence, Brignoles, Le Luc, Le Muy, Fréjus, Cannes, Antibes, Nice, Menton',
  'A9: Orange, Remoulins, Nîmes, Lunel, Montpellier, Sète, Béziers, Narbonne, Sigean, Perpignan',
  'A10: Les Ulis, Ablis, Artenay, Orléans, Blois, Tours, Châtellerault, Poitiers, Niort, Saintes, Mirambeau, Ambarès-et-Lagrave',
  'A11: Ablis, Chartres, La Ferté-Bernard, Le Mans, La Flèche, Angers, Ancenis-Saint-Géréon, Nantes',
  'A13: Pont-Audemer, Dozulé, Caen',
  'A16: Chambly, Beauvais, Amiens, Abbeville, Étaples, Boulogne-sur-Mer',
  'A19: Artenay, Pithiviers, Montargis, Courtenay, Sens',
  'A20: Brive-la-Gaillarde, Souillac, Cahors, Caussade, Montauban',
  'A26: Calais, Saint-Omer, Béthune, Arras, Cambrai, Saint-Quentin, Laon, Reims',
  'A26: Châlons-en-Champagne, Arcis-sur-Aube, Troyes',
  'A28: Rouen, Elbeuf, Bernay, Sées, Alençon, Le Mans, Écommoy, Tours',
  'A29: Pont-Audemer, Le Havre, Yvetot, Neufchâtel-en-Bray, Amiens, Péronne, Saint-Quentin',
  'A31: Beaune, Dijon, Langres, Contrexéville, Toul',
  'A36: Beaune, Dole, Besançon, Baume-les-Dames, Montbéliard, Belfort, Mulhouse',
  'A39: Dijon, Dole, Lons-le-Saunier, Bourg-en-Bresse',
  "A40: Mâcon, Bourg-en-Bresse, Pont-d'Ain, Nantua, Saint-Julien-en-Genevois, Annemasse, Cluses, Sallanches",
  'A41: Grenoble, Pontcharra, Chambéry, Aix-les-Bains, Annecy, Saint-Julien-en-Genevois',
  "A42: Lyon, Meximieux, Pont-d'Ain",
  'A43: Lyon, Bourgoin-Jallieu, Chambéry, Albertville',
  'A48: Bourgoin-Jallieu, Voiron, Grenoble',
  'A49: Voiron, Saint-Marcellin, Romans-sur-Isère, Valence',
  'A50: Aubagne, La Ciotat, Toulon',
  'A51: Aix-en-Provence, Manosque, Sisteron, Gap',
  'A54: Nîmes, Arles, Salon-de-Provence',
  'A57: Toulon, Cuers, Le Luc',
  'A61: Toulouse, Castelnaudary, Carcassonne, Narbonne',
  'A62: Bordeaux, Langon, Marmande, Agen, Castelsarrasin, Montauban, Toulouse',
  'A63: Bordeaux, Labouheyre, Castets, Bayonne, Hendaye',
  'A64: Bayonne, Orthez, Pau, Tarbes, Saint-Gaudens, Muret',
  'A65: Langon, Bazas, Mont-de-Marsan, Pau',
  'A71: Orléans, Salbris, Vierzon, Bourges, Saint-Amand-Montrond, Montluçon, Gannat, Clermont-Ferrand',
  'A72: Feurs, Saint-Étienne',
  'A81: Le Mans, Laval, Vitré',
  'A83: Nantes, Chantonnay, Fontenay-le-Comte, Niort',
  'A85: Angers, Saumur, Tours, Saint-Aignan, Vierzon',
  'A87: Angers, Cholet, La Roche-sur-Yon',
  'A89: Libourne, Mussidan, Périgueux, Brive-la-Gaillarde, Tulle, Ussel, Clermont-Ferrand, Thiers, Feurs, Tarare, Lyon',
];

const FREE_COURSES = [
  'A1: Paris, Gonesse, Senlis',
  'A1: Hénin-Beaumont, Lille',
  'A4: Paris, Torcy, Meaux',
  'A4: Brumath, Strasbourg',
  'A5: Paris, Créteil, Melun',
  'A6: Paris, Corbeil-Essonnes',
  'A6: Villefranche-sur-Saône, Lyon',
  'A7: Lyon, Givors, Vienne',
  'A7: Rognac, Marseille',
  'A8: Rognac, Aix-en-Provence',
  'A10: Paris, Les Ulis',
  'A10: Ambarès-et-Lagrave, Bordeaux',
  'A16: Paris, Chambly',
  'A16: Boulogne-sur-Mer, Calais, Dunkerque',
  'A20: Vierzon, Châteauroux, Argenton-sur-Creuse, Limoges, Uzerche, Brive-la-Gaillarde',
  'A23: Lille, Valenciennes',
  'A25: Lille, Bailleul, Dunkerque',
  'A28: Rouen, Neufchâtel-en-Bray, Abbeville',
  'A31: Toul, Nancy, Pont-à-Mousson, Metz, Thionville',
  'A34: Reims, Rethel, Charleville-Mézières',
  'A35: Strasbourg, Sélestat, Colmar, Mulhouse',
  'A47: Givors, Saint-Chamond, Saint-Étienne',
  'A50: Marseille, Aubagne',
  'A51: Marseille, Aix-en-Provence',
  'A64: Muret, Toulouse',
  'A68: Toulouse, Gaillac, Albi',
  'A75: Clermont-Ferrand, Issoire, Saint-Flour, Marvejols, Millau',
  'A75: La Cavalerie, Lodève, Pézenas, Béziers',
  'A84: Caen, Villers-Bocage, Avranches, Fougères, Rennes',
  'A750: Lodève, Gignac, Montpellier',
  'E19: Valenciennes, Mons, Nivelles, Bruxelles, Antwerpen',
  'E40: Dunkerque, Brugge, Gent, Bruxelles, Leuven, Liège',
  'E42: Lille, Tournai, Mons, Charleroi, Namur, Liège',
  'E429: Tournai, Ath, Bruxelles',
  'N11: Niort, La Rochelle',
  'N12: Rennes, Saint-Brieuc, Guingamp, Morlaix, Brest',
  'N89: Bordeaux, Libourne',
  'N137: Rennes, Bain-de-Bretagne, Nantes',
  'N157: Vitré, Rennes',
  'N165: Nantes, Pontchâteau, Vannes, Lorient, Quimper, Châteaulin, Landerneau, Brest',
];

function parseCourse(course: string, isToll: boolean): Motorway {
  const [ref = '', townList = ''] = course.split(': ');
  return { ref, townNames: townList.split(', '), isToll };
}

export const MOTORWAYS: Motorway[] = [
  ...TOLL_COURSES.map(course => parseCourse(course, true)),
  ...FREE_COURSES.map(course => parseCourse(course, false)),
  {
    ...parseCourse(
      'A13: Paris, Poissy, Mantes-la-Jolie, Vernon, Louviers, Elbeuf, Pont-Audemer, Deauville',
      true
    ),
    lengthKm: 200,
  },
  {
    ...parseCourse('A75: Millau, La Cavalerie', false),
    barrier: { name: 'Viaduc de Millau', priceCents: 1120 },
  },
];
