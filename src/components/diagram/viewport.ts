const MAX_ZOOM = 12;

interface Point {
  x: number;
  y: number;
}

interface Extent {
  width: number;
  height: number;
}

/** `x` and `y` are how far the zoomed drawing is scrolled, in screen points. */
export interface Viewport extends Point {
  zoom: number;
}

export const FULL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

/** Keeps the drawing still under `focus`, a point of the window. */
export function zoomViewport({ zoom, x, y }: Viewport, factor: number, focus: Point): Viewport {
  const newZoom = Math.min(Math.max(zoom * factor, 1), MAX_ZOOM);
  const ratio = newZoom / zoom;
  return { zoom: newZoom, x: (x + focus.x) * ratio - focus.x, y: (y + focus.y) * ratio - focus.y };
}

/** `overflow` is by how much the zoomed drawing exceeds its window. */
export function clampViewport({ zoom, x, y }: Viewport, overflow: Extent): Viewport {
  return { zoom, x: Math.max(0, Math.min(x, overflow.width)), y: Math.max(0, Math.min(y, overflow.height)) };
}

export function panViewport(viewport: Viewport, movement: Point, overflow: Extent): Viewport {
  const { zoom, x, y } = clampViewport(viewport, overflow);
  return { zoom, x: x - movement.x, y: y - movement.y };
}
