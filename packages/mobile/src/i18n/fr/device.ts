export const device = {
  mapUnavailableTitle: 'Carte indisponible',
  mapUnavailableMessage:
    'Cette version n’affiche pas la carte. La recherche et le calcul de trajet restent disponibles.',
  cameraDeniedTitle: 'Accès à l’appareil photo refusé',
  cameraDeniedMessage:
    'Autorisez l’appareil photo dans les réglages pour joindre une photo.',
  openSettings: 'Ouvrir les réglages',
};
