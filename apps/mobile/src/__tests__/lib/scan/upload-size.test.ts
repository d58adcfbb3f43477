import { getResizeSteps } from "@/lib/scan/upload-size";

test.each([
  [3024, 4032, 768, 1024],
  [4032, 3024, 1024, 768],
  [1, 5000, 1, 1024],
])("%d × %d is sent as %d × %d", (width, height, expectedWidth, expectedHeight) => {
  expect(getResizeSteps({ width, height }).at(-1)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test("a small image keeps its size", () => {
  expect(getResizeSteps({ width: 768, height: 1024 })).toEqual([]);
});

test("no step is below half of the previous size", () => {
  const steps = getResizeSteps({ width: 8160, height: 6120 });

  expect(steps.map(({ width }) => width)).toEqual([4096, 2048, 1024]);
});
