// The native halves of libraries whose JavaScript runs for real in tests.

const dialog = () => ({ open: jest.fn(async () => ({ action: 'dismissedAction' })), dismiss: jest.fn() });

export const nativeModules = {
  RNCNetInfo: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    // Like iOS, it does not say whether the internet is reachable, which leaves NetInfo to find out.
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
};
