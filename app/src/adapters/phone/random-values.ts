// React Native has no `crypto.getRandomValues`, which ids and the cache's key need.
import 'react-native-get-random-values';
