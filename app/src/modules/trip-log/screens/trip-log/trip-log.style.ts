import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // As tall as its chip, so that the fields do not move under a finger when it appears.
  extrasHeading: { minHeight: 28 },
});
