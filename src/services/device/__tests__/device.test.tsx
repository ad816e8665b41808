// The native modules are replaced, so these tests pin the calls that the app makes, not what a phone does with them.
import DateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { addNetworkStateListener } from "expo-network";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { shareAsync } from "expo-sharing";
import { Appearance } from "react-native";
import { captureRef } from "react-native-view-shot";

import { clipboard } from "../clipboard";
import { datePicker } from "../datePicker";
import { display } from "../display";
import { files } from "../files";
import { playHaptic } from "../haptics";
import { network } from "../network";

jest.mock("expo-clipboard");
jest.mock("expo-document-picker");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock("expo-network");
jest.mock("expo-screen-orientation");
jest.mock("expo-sharing");
jest.mock("react-native-view-shot");

const IMAGE = { name: "teams.png", mimeType: "image/png", content: "iVBORw==" };

beforeEach(() => jest.clearAllMocks());

describe("files", () => {
  test("an image is shared as a PNG file with its decoded bytes", async () => {
    await files.shareFile(IMAGE);

    const [uri, options] = shareAsync.mock.lastCall;
    expect([uri, options]).toEqual([
      expect.stringMatching(/^file:\/\/.*\/teams\.png$/),
      { mimeType: "image/png", UTI: "public.png" },
    ]);
    expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test("a second export on one day overwrites the first", async () => {
    for (const content of ['{"name":"a longer text"}', '{"name":"Inês"}']) {
      await files.shareFile({ name: "backup.json", mimeType: "application/json", content });
    }

    expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('{"name":"Inês"}');
  });

  test.each([
    [true, "saved", 1],
    [false, "denied", 0],
  ])("with add-only permission granted=%s, the photo is %s", async (granted, expected, assetCount) => {
    requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await files.saveToPhotos(IMAGE)).toBe(expected);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(Asset.create).toHaveBeenCalledTimes(assetCount);
  });

  test("a cancelled picker gives null", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test("a picked file of any type gives its size and text", async () => {
    const file = new File(Paths.cache, "DocumentPicker", "DOC-0001.bin");
    file.create({ intermediates: true, overwrite: true });
    file.write("{}");
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });

    const pickedFile = await files.pickFile();

    expect([getDocumentAsync.mock.lastCall[0].type, pickedFile.byteCount, await pickedFile.readText()]).toEqual([
      "*/*",
      2,
      "{}",
    ]);
  });

  test("clearing the cache deletes shared and picked files", async () => {
    await files.shareFile(IMAGE);
    new Directory(Paths.cache, "DocumentPicker").create({ idempotent: true });

    await files.clearCache();

    expect(new Directory(Paths.cache).list()).toEqual([]);
  });
});

describe("display", () => {
  test("scoreboard mode keeps the screen awake and unlocks rotation", () => {
    display.setScoreboardMode(true);

    expect([activateKeepAwakeAsync.mock.calls.length, lockAsync.mock.lastCall]).toEqual([1, [OrientationLock.DEFAULT]]);
  });

  test("leaving scoreboard mode releases the same tag and locks portrait", () => {
    display.setScoreboardMode(true);
    display.setScoreboardMode(false);

    expect([deactivateKeepAwake.mock.lastCall, lockAsync.mock.lastCall]).toEqual([
      activateKeepAwakeAsync.mock.lastCall,
      [OrientationLock.PORTRAIT_UP],
    ]);
  });

  test.each([
    ["dark", "dark"],
    ["system", "unspecified"],
  ])("the %s theme sets the native color scheme to %s", (preference, expected) => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation(() => {});

    display.applyTheme(preference, "black");

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  test("a capture passes no size, which iOS would not scale to", () => {
    display.captureView("view");

    expect(captureRef).toHaveBeenCalledWith("view", { format: "png", result: "base64", useRenderInContext: true });
  });
});

test("the date picker returns the local date of a late evening", () => {
  const onChange = jest.fn();
  render(<datePicker.Component date="2027-01-12" onChange={onChange} onDismiss={jest.fn()} />);

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date("2027-01-19T23:30"));

  expect(onChange).toHaveBeenCalledWith("2027-01-19");
});

test("the network listener is called only for a connection", () => {
  const listener = jest.fn();
  network.subscribeToConnection(listener);

  [false, true].forEach((isConnected) => addNetworkStateListener.mock.lastCall[0]({ isConnected }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test("the end of a set plays the success haptic", () => {
  playHaptic("setEnd");

  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("text is copied unchanged", async () => {
  await clipboard.writeText("Red: Ana");

  expect(setStringAsync).toHaveBeenCalledWith("Red: Ana");
});
