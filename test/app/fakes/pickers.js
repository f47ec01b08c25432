// Fakes of the native picker modules, under the libraries' real JavaScript. Import this before the
// app. Its results follow the modules' Swift and Kotlin sources.

const GRANTED_RESULT = { granted: true };
const CANCELLED_RESULT = { canceled: true, assets: null };

export const imagePickerModule = {
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
};
export const documentPickerModule = { getDocumentAsync: jest.fn() };

/** Grants every permission and cancels every picker. */
export const resetPickers = () => {
  for (const [name, method] of Object.entries({ ...imagePickerModule, ...documentPickerModule })) {
    method
      .mockReset()
      .mockResolvedValue(name.startsWith("request") ? GRANTED_RESULT : CANCELLED_RESULT);
  }
};

globalThis.expo.modules.ExponentImagePicker = imagePickerModule;
globalThis.expo.modules.ExpoDocumentPicker = documentPickerModule;
