import { Camera } from "expo-camera";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { createPhoneCameraPermission } from "@/services/camera-permission";
import { phoneScanImages } from "@/services/scan-images";

afterEach(() => jest.restoreAllMocks());

describe("scan images", () => {
  test("a small photo is also encoded again, which drops its location", async () => {
    const image = {
      width: 600,
      height: 800,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: "copy.jpg" })),
    };
    const context = { renderAsync: async () => image, resize: () => context, release: jest.fn() };
    jest.spyOn(ImageManipulator, "manipulate").mockReturnValue(context);

    expect(await phoneScanImages.resizeImage("source.heic")).toBe("copy.jpg");
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });

  test("deleteImage deletes the file, and accepts a missing one", async () => {
    const file = new File(Paths.cache, "photo.jpg");
    file.write("JPEG");

    await phoneScanImages.deleteImage(file.uri);
    await phoneScanImages.deleteImage(file.uri);

    expect(file.exists).toBe(false);
  });
});

describe("camera permission", () => {
  function setSystemAnswer(response) {
    jest.spyOn(Camera, "getCameraPermissionsAsync").mockResolvedValue(response);
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(response);
  }

  test.each([
    [true, "undetermined"],
    [false, "denied"],
  ])("a denial with canAskAgain=%s is %s at launch", async (canAskAgain, expected) => {
    setSystemAnswer({ status: "denied", granted: false, canAskAgain });

    expect(await createPhoneCameraPermission().getStatus()).toBe(expected);
  });

  test("a refused prompt stays denied", async () => {
    setSystemAnswer({ status: "denied", granted: false, canAskAgain: true });
    const permission = createPhoneCameraPermission();

    await permission.requestAccess();

    expect(await permission.getStatus()).toBe("denied");
  });
});
