export const MAX_ZOOM_SCALE = 5;

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

export const UNZOOMED: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Returns the largest size of `aspectRatio` that fits in `frame`. */
export function fitSize(aspectRatio: number, frame: Size): Size {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Scales by `factor`, and keeps the point at (`focalX`, `focalY`) of the frame where it is. */
export function scaleTransform(
  { scale, x, y }: ZoomTransform,
  factor: number,
  { focalX, focalY }: { focalX: number; focalY: number },
  frame: Size,
): ZoomTransform {
  'worklet';
  const newScale = Math.min(Math.max(scale * factor, 1), MAX_ZOOM_SCALE);
  const growth = newScale / scale - 1;
  return {
    scale: newScale,
    x: x + (x + frame.width / 2 - focalX) * growth,
    y: y + (y + frame.height / 2 - focalY) * growth,
  };
}

/** Stops the image's edges at the frame's, and centres it on an axis that it does not fill. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  image: Size,
  frame: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(image.width * scale - frame.width, 0) / 2;
  const maxY = Math.max(image.height * scale - frame.height, 0) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
