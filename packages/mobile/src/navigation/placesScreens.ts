import PlaceDetailScreen from '../screens/map/PlaceDetailScreen';

export const PLACES_SCREENS = { PlaceDetail: PlaceDetailScreen };
