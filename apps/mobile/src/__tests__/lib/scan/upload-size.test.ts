import { getUploadSize } from "@/lib/scan/upload-size";

test.each([
  [3024, 4032, 768, 1024],
  [4032, 3024, 1024, 768],
  [600, 800, 600, 800],
  [1, 5000, 1, 1024],
])("%d × %d is sent as %d × %d", (width, height, expectedWidth, expectedHeight) => {
  expect(getUploadSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
