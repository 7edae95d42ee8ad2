import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { PhoneApp } from './src/entry/phone';

AppRegistry.registerComponent(name, () => PhoneApp);
