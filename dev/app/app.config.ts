import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { appConfig } from '../../app/app.config';

/** With a name and ids of its own, a development build installs beside the released app. */
export default (): ExpoConfig => {
  const config = appConfig('../../app/assets');
  return {
    ...config,
    name: `${config.name} Dev`,
    ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android?.package}.dev` },
  };
};
