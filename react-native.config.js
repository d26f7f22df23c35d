module.exports = {
  dependencies: {
    // ML Kit does not build for the simulator on Apple silicon. iOS scans with AVFoundation.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
