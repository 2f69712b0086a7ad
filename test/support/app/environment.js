const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const ReactNativeEnvironment = require('react-native/jest/react-native-env');

let canvasKitPromise;

/** React Native's environment with the CanvasKit that Skia's jest setup requires. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= initializeCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
