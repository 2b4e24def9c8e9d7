import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import { GAP } from '@/constants/layout';

export type SectionProps = { title: string; caption?: string; children?: ReactNode };

function Section({ title, caption, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" size="subtitle" weight="semibold">
          {title}
        </AppText>
        {caption && (
          <AppText size="small" color="muted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.small, marginBottom: GAP.section - GAP.medium },
  heading: { gap: 2 },
});

export default Section;
