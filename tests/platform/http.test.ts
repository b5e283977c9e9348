import Constants from "expo-constants";
import { getApiUrl } from "@/lib/platform/native/http";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

test("a build uses its configured address", () => {
  Constants.expoConfig = {
    extra: { apiUrl: "https://api.example.com/" },
    hostUri: "laptop.local:8081",
  };

  expect(getApiUrl()).toBe("https://api.example.com");
});

test("a phone on the same network uses the bundler's host", () => {
  Constants.expoConfig = { hostUri: "laptop.local:8081" };

  expect(getApiUrl()).toBe("http://laptop.local:8000");
});
