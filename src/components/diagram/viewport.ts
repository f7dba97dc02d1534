const MAX_ZOOM = 12;

interface Point {
  x: number;
  y: number;
}

/** The visible window of a drawing. Its corner `x`, `y` is a fraction of the drawing's width and height. */
export interface Viewport extends Point {
  zoom: number;
}

export const FULL_VIEWPORT: Viewport = { zoom: 1, x: 0, y: 0 };

function clampViewport({ zoom, x, y }: Viewport): Viewport {
  const clampCorner = (value: number): number => Math.min(Math.max(value, 0), 1 - 1 / zoom);
  return { zoom, x: clampCorner(x), y: clampCorner(y) };
}

/** Keeps the drawing still under `focus`, which is a fraction of the window. */
export function zoomViewport(viewport: Viewport, factor: number, focus: Point = { x: 0.5, y: 0.5 }): Viewport {
  const zoom = Math.min(Math.max(viewport.zoom * factor, 1), MAX_ZOOM);
  const shrinkage = 1 / viewport.zoom - 1 / zoom;
  return clampViewport({ zoom, x: viewport.x + focus.x * shrinkage, y: viewport.y + focus.y * shrinkage });
}

/** `movement` is the finger's, as a fraction of the window. */
export function panViewport({ zoom, x, y }: Viewport, movement: Point): Viewport {
  return clampViewport({ zoom, x: x - movement.x / zoom, y: y - movement.y / zoom });
}
