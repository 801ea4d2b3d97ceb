import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));

// FlashList's own jestSetup leaves `FlashList` undefined in version 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 2000 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 60 }),
  };
});

// The dropdown opens only after it has measured itself.
jest
  .requireActual("@react-native/jest-preset/jest/MockNativeMethods")
  .default.measureInWindow.mockImplementation((callback) => callback(0, 0, 200, 48));

// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
