import 'react-native-get-random-values';
// The system may launch the app for this task alone, with no screen.
import './lib/device/backgroundTask';
import './lib/car/start';
import 'expo-router/entry';
