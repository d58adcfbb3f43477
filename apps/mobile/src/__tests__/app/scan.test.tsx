import {
  createFailingIdentifyClient,
  createFakeIdentifyClient,
  createMatch,
  FAKE_IDENTIFY_CLIENTS,
} from "@dev/fakes/identify-clients";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { ApiError } from "@/lib/api/api-error";

import { advanceTime, pressButton } from "../helpers/interactions";
import { renderApp } from "../helpers/render-app";
import { scanFromGallery } from "../helpers/scan-flow";
import { createFakeCameraPermission, createFakeScanImages } from "../helpers/scan-services";
import { createFakeConnectivity } from "../helpers/test-services";

const CAPTURED_URI = "file:///cache/Camera/captured.jpg";
const mockTakePicture = jest.fn();

jest.mock("expo-camera", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return createElement("View", { ...props, testID: "camera" });
  }
  return { CameraView };
});

async function renderCamera(overrides = {}) {
  const view = await renderApp({
    services: { cameraPermission: createFakeCameraPermission("granted"), ...overrides },
  });
  mockTakePicture.mockReset().mockImplementation(async () => {
    view.services.scanImages.files.add(CAPTURED_URI);
    return { uri: CAPTURED_URI };
  });
  fireEvent(await screen.findByTestId("camera"), "cameraReady");
  return view;
}

function createSlowClient() {
  const client = createFakeIdentifyClient([createMatch()], 5000);
  return { ...client, identifyPhoto: jest.fn(client.identifyPhoto) };
}

describe("camera permission", () => {
  test("acceptance check 2: a denied camera shows an explanation and opens the settings", async () => {
    const { services } = await renderApp({
      services: { cameraPermission: createFakeCameraPermission("denied") },
    });

    await pressButton("Open settings");

    expect(screen.getByText(/needs the camera to read a label/)).toBeOnTheScreen();
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("acceptance check 2: the gallery works while the camera is denied", async () => {
    await scanFromGallery({ cameraPermission: createFakeCameraPermission("denied") });

    expect(await screen.findByRole("heading", { name: "15 Year Old" })).toBeOnTheScreen();
  });

  test("granting the permission starts the camera", async () => {
    await renderApp();

    await pressButton("Turn on camera");

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  test("a permission granted in the system settings applies on return", async () => {
    const cameraPermission = createFakeCameraPermission("denied");
    AppState.addEventListener.mockClear();
    await renderApp({ services: { cameraPermission } });

    cameraPermission.status = "granted";
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")),
    );

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });
});

describe("camera", () => {
  test("the shutter opens Result and leaves only the resized photo", async () => {
    const { services } = await renderCamera();

    await pressButton("Take photo");

    expect(await screen.findByText("£220")).toBeOnTheScreen();
    expect([...services.scanImages.files]).toEqual([expect.stringContaining("resized")]);
  });

  test("a double tap on the shutter takes one photo", async () => {
    await renderCamera({ identifyClient: createSlowClient() });
    const shutter = screen.getByRole("button", { name: "Take photo" });

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(mockTakePicture).toHaveBeenCalledTimes(1);
  });

  test("a failed capture is shown", async () => {
    await renderCamera();
    mockTakePicture.mockRejectedValue(new Error("capture failed"));

    await pressButton("Take photo");

    expect(screen.getByText(/Couldn't take the photo/)).toBeOnTheScreen();
  });

  test("the torch button turns the torch on", async () => {
    await renderCamera();

    await pressButton("Turn torch on");

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  test("a camera that fails to start offers the gallery", async () => {
    await renderCamera();

    fireEvent(screen.getByTestId("camera"), "mountError");

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeEnabled();
  });

  test("the camera stops while another tab is open", async () => {
    await renderCamera();

    await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Collection" })));

    expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
  });

  test("offline, a banner is shown and scanning is disabled", async () => {
    await renderCamera({ connectivity: createFakeConnectivity(false) });

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeDisabled();
  });
});

describe("identification", () => {
  test("closing the picker starts no scan", async () => {
    const identifyClient = createSlowClient();

    await scanFromGallery({
      identifyClient,
      scanImages: { ...createFakeScanImages(), pickImage: async () => null },
    });

    expect(identifyClient.identifyPhoto).not.toHaveBeenCalled();
  });

  test("Cancel aborts the request and deletes the photo", async () => {
    const { services } = await scanFromGallery({ identifyClient: createSlowClient() });

    await pressButton("Cancel");

    const [, signal] = services.identifyClient.identifyPhoto.mock.calls[0];
    expect(signal.aborted).toBe(true);
    expect(services.scanImages.files.size).toBe(0);
    expect(screen.queryByText("Reading the label…")).toBeNull();
  });

  test("leaving the tab ends the scan", async () => {
    const { services, getPathname } = await scanFromGallery({ identifyClient: createSlowClient() });

    await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Collection" })));
    await advanceTime(5000);

    expect(getPathname()).toBe("/collection");
    expect(services.scanImages.files.size).toBe(0);
  });

  test("a retry sends the same photo", async () => {
    const identifyPhoto = jest
      .fn()
      .mockRejectedValueOnce(new ApiError("network"))
      .mockResolvedValue([createMatch()]);
    await scanFromGallery({ identifyClient: { identifyPhoto } });

    await pressButton("Try again");

    expect(await screen.findByText("£220")).toBeOnTheScreen();
    expect(identifyPhoto.mock.calls[1][0]).toBe(identifyPhoto.mock.calls[0][0]);
  });

  test.each([
    [new ApiError("timeout"), "That took too long"],
    [new ApiError("rate-limited", 30), /Wait 30 seconds and try again/],
    [new ApiError("server"), /Something went wrong on our side/],
  ])("%s is explained", async (error, expectedText) => {
    await scanFromGallery({ identifyClient: createFailingIdentifyClient(error) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a rejected photo offers no retry", async () => {
    await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS["photo rejected"] });

    expect(screen.getByText("Couldn't use that photo")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  test("giving up a failed scan deletes the photo", async () => {
    const { services } = await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS.failure });

    await pressButton("Take a new photo");

    expect(services.scanImages.files.size).toBe(0);
  });

  test("returning from the search after a failed scan deletes the photo", async () => {
    const { services } = await scanFromGallery({ identifyClient: FAKE_IDENTIFY_CLIENTS.failure });
    await pressButton("Search by name");
    expect(services.scanImages.files.size).toBe(1);

    await pressButton("Back");

    expect(services.scanImages.files.size).toBe(0);
  });

  test("the photos of an interrupted scan are deleted at launch", async () => {
    const { services } = await renderApp();

    expect(services.temporaryFiles.deleteAll).toHaveBeenCalledTimes(1);
  });
});
