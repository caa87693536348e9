import { clampTransform, fitSize, MAX_ZOOM_SCALE, scaleTransform, UNZOOMED } from './zoomTransform';

const FRAME = { width: 400, height: 800 };
const CENTRE = { focalX: 200, focalY: 400 };

it.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('fits an image of aspect ratio %s in the frame', (aspectRatio, expectedSize) => {
  expect(fitSize(aspectRatio, FRAME)).toEqual(expectedSize);
});

it('keeps the focal point in position', () => {
  const transform = scaleTransform(UNZOOMED, 2, { focalX: 300, focalY: 100 }, FRAME);
  expect(transform).toEqual({ scale: 2, x: -100, y: 300 });
});

it.each([
  [0.5, 1],
  [100, MAX_ZOOM_SCALE],
])('limits a factor of %s to the scale %s', (factor, expectedScale) => {
  expect(scaleTransform(UNZOOMED, factor, CENTRE, FRAME).scale).toBe(expectedScale);
});

it("stops the image's edge at the frame's", () => {
  expect(clampTransform({ scale: 2, x: -900, y: 0 }, fitSize(2, FRAME), FRAME).x).toBe(-200);
});

it('centres the image on an axis that it does not fill', () => {
  expect(clampTransform({ scale: 2, x: 0, y: 50 }, fitSize(2, FRAME), FRAME).y).toBe(0);
});
