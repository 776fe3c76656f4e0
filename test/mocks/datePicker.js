import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/** The dialog that was opened last: its `props`, and `confirm(date)` and `cancel()` to answer it. */
export const dateDialog = {};

NativeModules.RNDatePicker = {
  addListener() {},
  removeListeners() {},
  closePicker() {},
  // iOS answers through callbacks, and Android through events that every picker hears.
  openPicker: Platform.select({
    ios: (props, onConfirm, cancel) =>
      Object.assign(dateDialog, {
        props,
        confirm: date => onConfirm({ timestamp: date.getTime() }),
        cancel,
      }),
    android: ({ id, ...props }) =>
      Object.assign(dateDialog, {
        props,
        confirm: date => DeviceEventEmitter.emit('onConfirm', { id, date: date.toISOString() }),
        cancel: () => DeviceEventEmitter.emit('onCancel', { id }),
      }),
  }),
};
