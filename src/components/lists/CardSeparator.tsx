import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({ separator: { height: 8 } });
