import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { launchInBrowser } from './browser/launchInBrowser';
import { DevApp } from './DevApp';
import { launchOnPhone } from './launchOnPhone';

// Metro evaluates a module on first use, so a browser never runs the device services.
const launcher = Platform.OS === 'web' ? launchInBrowser() : launchOnPhone();

registerRootComponent(() => <DevApp launcher={launcher} />);
