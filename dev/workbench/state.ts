export interface TrayLabel {
  title: string;
  caption: string;
  /** A PNG, as a data URL. */
  picture: string;
}

export interface WorkbenchState {
  accounts: { email: string; description: string }[];
  /** Newest first. */
  mails: { to: string; subject: string; text: string }[];
  trays: { clientName: string; labels: TrayLabel[] }[];
}

export const STATE_PATH = '/api/workbench';

/** What the workbench tells the app's camera. */
export type CameraOrder = { picture: string } | { useWebcam: boolean };
