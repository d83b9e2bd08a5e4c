import Config from 'react-native-config';

/** The application id on Android and the bundle identifier on iOS. */
export const APPLICATION_ID = 'app.hasu.mobile';

export function getServerUrl(): string {
  const serverUrl = Config.SERVER_URL;
  if (!serverUrl) {
    throw new Error('SERVER_URL is not set: copy .env.example to .env and rebuild the app');
  }
  return serverUrl.replace(/\/+$/, '');
}
