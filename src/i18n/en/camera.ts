export const camera = {
  torchOn: 'Turn on the torch',
  torchOff: 'Turn off the torch',
  undetermined: {
    title: 'Use your camera',
    action: 'Continue',
  },
  denied: {
    title: 'The camera is not allowed',
    message: 'Allow the camera to use it here. It is on only while this screen is open.',
    action: 'Allow camera',
  },
  blocked: {
    title: 'Camera access is off',
    message: 'Turn on Camera for Samoola in your phone’s settings, then come back.',
    action: 'Open phone settings',
  },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. Close that app and try again.',
    action: 'Retry',
  },
};
