// Hermes has no `crypto.getRandomValues`, and React Native's `URL` parses only part of the standard.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
