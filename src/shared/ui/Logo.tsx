import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import appIcon from '../../../assets/icon.png';

export function Logo(): ReactElement {
  return (
    <Image aria-hidden accessibilityIgnoresInvertColors source={appIcon} style={styles.logo} />
  );
}

const styles = StyleSheet.create({ logo: { width: 88, height: 88, borderRadius: 22 } });
