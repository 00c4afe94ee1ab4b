import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Txt size="section">{title}</Txt>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
