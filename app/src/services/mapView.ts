import type { Bounds } from '@quadside/core/campuses';
import type { Coordinates } from '@quadside/core/common';
import type { ReactElement, Ref } from 'react';

export const MIN_ZOOM = 11;
export const MAX_ZOOM = 18;

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapViewport {
  bounds: Bounds;
  zoom: number;
}

export interface MapMarker {
  /** Native maps rasterize `content` once, so the key must change whenever its appearance does. */
  key: string;
  point: Coordinates;
  /** The accessible label. */
  label: string;
  content: ReactElement;
  /** The part of `content` that lies on `point`. */
  anchor: 'center' | 'bottom';
  isOnTop?: boolean;
}

export interface MapHandle {
  /** Keeps the current zoom when `zoom` is omitted. */
  moveCamera(center: Coordinates, zoom?: number): void;
}

/** A map view fills its parent. */
export interface MapViewProps {
  /** The accessible label. */
  label: string;
  initialCamera: MapCamera;
  markers: MapMarker[];
  /** Turns off panning and zooming. */
  isStatic?: boolean;
  /** The height at the bottom that another view covers. The provider's logo stays above it. */
  bottomInset?: number;
  onPress?(point: Coordinates): void;
  /** Receives the marker's index in `markers`. */
  onMarkerPress?(index: number): void;
  /** Called once the map has loaded, and after each pan or zoom. */
  onViewportChange?(viewport: MapViewport): void;
  ref?: Ref<MapHandle>;
}
