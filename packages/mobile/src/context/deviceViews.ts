// The props of the views that a native library draws.

import type { Coordinates } from '@voiela/shared';
import type { ReactElement, Ref } from 'react';
import type { ColorScheme } from '../theme/theme';

export interface MapBounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Centred on `position`. The phone draws it to a bitmap, so it is not interactive. */
  content: ReactElement;
  /** Must change whenever `content` looks different. */
  contentKey: string;
  zIndex?: number;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
  width: number;
}

export interface MapHandle {
  /** Animates until `bounds` fills the area inside `padding`. */
  fitBounds: (bounds: MapBounds) => void;
}

/** The view fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: MapBounds;
  /** The edges that other views cover, in points. */
  padding: { top: number; bottom: number };
  colorScheme: ColorScheme;
  markers: MapMarker[];
  /** Later lines are drawn above earlier ones. */
  lines?: MapLine[];
  onMarkerPress?: (markerId: string) => void;
  /** Called when the camera stops, with the bounds inside `padding`. */
  onBoundsChange?: (bounds: MapBounds, isGesture: boolean) => void;
}

/** The view fills its parent. */
export interface PdfViewProps {
  /** A path in the device's FileStorage. */
  path: string;
  onLoad: (pageCount: number) => void;
  onError: (error: unknown) => void;
}

/** A modal picker in Europe/Paris time, open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
