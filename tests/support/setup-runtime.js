require("babel-plugin-require-context-hook/register")();

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
