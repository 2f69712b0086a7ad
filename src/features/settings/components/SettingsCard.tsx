import { StyleSheet } from 'react-native';

import { Card, type CardProps } from '@/shared/components/Card';

/** A card that grows to the height of the one beside it. */
export function SettingsCard(props: Omit<CardProps, 'style'>) {
  return <Card {...props} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
