export type Size = {width: number; height: number};
export type Point = {x: number; y: number};

/**
 * Whether a point of the camera's frame is on screen. The picture covers its panel, so a wide
 * panel shows only a band across the middle. All three must lie the same way up.
 */
export function isInSight(point: Point, frame: Size, panel: Size): boolean {
  const scale = Math.max(panel.width / frame.width, panel.height / frame.height);
  return (
    Math.abs(point.x - frame.width / 2) * scale <= panel.width / 2 &&
    Math.abs(point.y - frame.height / 2) * scale <= panel.height / 2
  );
}
