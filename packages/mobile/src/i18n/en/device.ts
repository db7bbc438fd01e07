export const device = {
  mapUnavailableTitle: 'Map unavailable',
  mapUnavailableMessage:
    'This version does not show the map. Search and trip planning still work.',
  cameraDeniedTitle: 'Camera access denied',
  cameraDeniedMessage: 'Allow the camera in Settings to attach a photo.',
  openSettings: 'Open Settings',
};
