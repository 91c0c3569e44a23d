import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => require("../app/device").secureStoreMock);
jest.mock("expo-localization", () => require("../app/device").localizationMock);

beforeEach(() => require("../app/reset-app").resetApp());
