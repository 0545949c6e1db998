import 'react-native-gesture-handler/jestSetup';
import './nativeMocks';
import './freshStart';
