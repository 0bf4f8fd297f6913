// The browser has no camera and no barcode detector, so a canvas and a fixed code replace them.
export const FAKE_CAMERA_SCRIPT = `
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = document.createElement('canvas');
    setInterval(() => canvas.getContext('2d').fillRect(0, 0, 300, 150), 100);
    return canvas.captureStream();
  };
  window.BarcodeDetector = class {
    detect = async () =>
      [{ format: 'ean_13', rawValue: '4006381333931', boundingBox: {}, cornerPoints: [] }];
  };`;
