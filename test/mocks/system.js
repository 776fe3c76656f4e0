/* global jest */
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

jest.unmock('react-native/Libraries/Linking/Linking');
jest.unmock('react-native/Libraries/AppState/AppState');

const EMITTER = { addListener() {}, removeListeners() {} };

/** Only Android's side of netinfo says whether the internet is reachable. */
const networkState = (type, details = {}) => ({
  type,
  details,
  isConnected: type !== 'none',
  ...(Platform.OS === 'android' && { isInternetReachable: type !== 'none' }),
});

/** What the phone itself tells the app. Call its methods inside `act`. */
export const system = {
  /** The link that started the process on iOS, or the present Activity on Android. */
  launchUrl: null,
  openSettings: jest.fn(async () => {}),
  openUrl: url => DeviceEventEmitter.emit('url', { url }),
  setAppState: state => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
  setNetwork: (type, details) =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', networkState(type, details)),
};

NativeModules[Platform.OS === 'ios' ? 'LinkingManager' : 'IntentAndroid'] = {
  ...EMITTER,
  getInitialURL: async () => system.launchUrl,
  openSettings: system.openSettings,
};

NativeModules.AppState = {
  ...EMITTER,
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: reply => reply({ app_state: 'active' }),
};

NativeModules.RNCNetInfo = {
  ...EMITTER,
  configure() {},
  getCurrentState: async () => networkState('wifi'),
};
