import type { CameraDevice, VisionCamera } from 'react-native-vision-camera';

/**
 * Asks for permission at most once. After one refusal Android still reports it as not determined, so asking until the
 * status changes would nag.
 */
export async function findCamera(cameras: typeof VisionCamera): Promise<CameraDevice | 'denied' | 'unavailable'> {
  try {
    const status = cameras.cameraPermissionStatus;
    const isAllowed = status === 'not-determined' ? await cameras.requestCameraPermission() : status === 'authorized';
    if (!isAllowed) return 'denied';
    return (await cameras.createDeviceFactory()).getDefaultCamera('back') ?? 'unavailable';
  } catch {
    return 'unavailable';
  }
}
