import { findCamera } from '../../app/src/adapters/phone/find-camera';
import { seenCodes } from '../../app/src/adapters/phone/seen-codes';

const back = { position: 'back' };
const cameras = (cameraPermissionStatus, userAllows, devices = [back]) => ({
  cameraPermissionStatus,
  requestCameraPermission: jest.fn().mockResolvedValue(userAllows),
  createDeviceFactory: async () => ({ getDefaultCamera: (side) => devices.find(({ position }) => position === side) }),
});

test.each([
  ['authorized', false, 0, back],
  ['not-determined', true, 1, back],
  ['not-determined', false, 1, 'denied'],
  ['denied', true, 0, 'denied'],
  ['restricted', true, 0, 'denied'],
])('with permission %s, a user who would say %s is asked %i times', async (status, userAllows, questions, result) => {
  const phone = cameras(status, userAllows);

  expect(await findCamera(phone)).toBe(result);
  expect(phone.requestCameraPermission).toHaveBeenCalledTimes(questions);
});

test('a missing or broken back camera is unavailable', async () => {
  const broken = { ...cameras('authorized'), createDeviceFactory: () => Promise.reject(new Error('disabled')) };

  expect(await findCamera(cameras('authorized', true, [{ position: 'front' }]))).toBe('unavailable');
  expect(await findCamera(broken)).toBe('unavailable');
});

test('a frame gives the raw text of each readable code, separators included', () => {
  const barcodes = [
    { format: 'data-matrix', rawValue: '\u001d10A\u001d21B', displayValue: '10A21B' },
    { format: 'code-128', rawValue: ']C121B' },
    { format: 'qr-code', rawValue: undefined },
  ];

  expect(seenCodes(barcodes)).toEqual([
    { text: '\u001d10A\u001d21B', isMatrix: true },
    { text: ']C121B', isMatrix: false },
  ]);
});
