import { createMMKV } from "react-native-mmkv";
import { nativeStorage } from "@/lib/platform/native/storage";

jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("react-native-mmkv", () => ({
  createMMKV: jest.fn(jest.requireActual("react-native-mmkv").createMMKV),
}));

test("storage writes, lists and removes MMKV values", () => {
  nativeStorage.setItem("first", "1");
  nativeStorage.setItem("second", "2");
  nativeStorage.removeItem("first");

  expect(nativeStorage.getKeys().map(nativeStorage.getItem)).toEqual(["2"]);
});

test("a failed checksum does not discard the stored values", () => {
  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe("recover-on-error");
});
