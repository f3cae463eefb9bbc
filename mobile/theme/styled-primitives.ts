// What `styled.X` can be in the browser build. See metro.config.js.
export { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
