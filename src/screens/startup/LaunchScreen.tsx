import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Lotus } from '../../components/Lotus';
import { colors } from '../../theme';

export function LaunchScreen(): ReactNode {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Lotus size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.night,
  },
});
