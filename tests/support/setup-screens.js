// expo-router/testing-library registers a Reanimated mock that lacks SharedValue.get and isWorkletFunction.
require("expo-router/testing-library");
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

// Jest has no layout engine, and both libraries render nothing until they are measured.
jest.mock("@gorhom/bottom-sheet", () => require("./bottom-sheet-mock"));
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

// Stores are module-level, so a store without persistence would carry its state into the next test.
jest.mock("zustand", () => require("./zustand-mock"));
beforeEach(() => require("./zustand-mock").resetTransientStores());
