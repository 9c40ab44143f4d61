// Hermes has neither crypto.getRandomValues, which uuid needs, nor Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

// Babel inlines both variables at build time: see babel.config.js.
const apiBaseUrl = process.env.API_BASE_URL;
const platform = createNativePlatform({ appStoreId: process.env.APP_STORE_ID });

function Root() {
  return <App platform={platform} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
