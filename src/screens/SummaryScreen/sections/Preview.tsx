import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { ThemeContext } from '@/contexts/ThemeContext';
import { space } from '@/theme';
import { lightTheme } from '@/theme/themes';
import type { SummaryDocument, SummarySection } from '@/utils/summary/types';
import { PreviewHeading } from '../components/PreviewHeading';
import { PreviewRow } from '../components/PreviewRow';

const Section = memo(({ heading, rows, note }: SummarySection): ReactNode => (
  <>
    <PreviewHeading>{heading}</PreviewHeading>
    {rows.map((row, index) => (
      <PreviewRow key={index} {...row} />
    ))}
    {note && (
      <Text variant="caption" tone="textSecondary">
        {note}
      </Text>
    )}
  </>
));

/** The summary in one column. It stands for paper, so it is light in both themes. */
export function Preview({
  summary,
  children,
}: PropsWithChildren<{ summary: SummaryDocument }>): ReactNode {
  return (
    <ThemeContext value={lightTheme}>
      <Card testID="summary" style={styles.paper}>
        <SectionLabel variant="h3" tone="text">
          {summary.title}
        </SectionLabel>
        <Text variant="small">{summary.subtitle}</Text>
        {summary.sections.map(section => (
          <Section key={section.heading} {...section} />
        ))}
        <Text variant="caption" tone="textSecondary" style={styles.footnote}>
          {summary.footnote}
        </Text>
        {children}
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  paper: { gap: space.xs, borderRadius: space.xs },
  footnote: { marginTop: space.md },
});
