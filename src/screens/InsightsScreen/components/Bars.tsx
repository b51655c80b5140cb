import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BarChart,
  type BarChartRenderBarProps,
} from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { lookOf } from '@/theme';
import type { LeafTally } from '@/utils/patterns/vocabulary';

const THICKNESS = 10;

/** What the chart keeps clear around its plot, even with no labels. */
const MARGIN = { top: 18, right: 14, bottom: 34, left: 10 };

const THEME = { background: 'transparent', plotBackground: 'transparent' };

const noLabel = (): string => '';

/** In its leaf's colour, and never too short to see. */
function renderBar({ bar }: BarChartRenderBarProps): ReactNode {
  return (
    <Rect
      testID="leaf-bar"
      x={bar.x}
      y={bar.y + bar.height - THICKNESS}
      width={Math.max(bar.width, THICKNESS / 3)}
      height={THICKNESS}
      rx={THICKNESS / 2}
      fill={lookOf(String(bar.xValue)).color}
    />
  );
}

interface Props {
  tallies: LeafTally[];
  width: number;
  height: number;
}

/** A bar along the foot of each of the equal rows that share `height`. The rows hold the words. */
export function Bars({ tallies, width, height }: Props): ReactNode {
  const data = tallies.map(({ leaf, count }) => ({ id: leaf.id, count }));
  return (
    <View aria-hidden pointerEvents="none" style={styles.chart}>
      <BarChart
        orientation="horizontal"
        data={data}
        xKey="id"
        yKey="count"
        yDomain={[0, Math.max(...data.map(({ count }) => count))]}
        width={MARGIN.left + width + MARGIN.right}
        height={MARGIN.top + height + MARGIN.bottom}
        barWidthRatio={1}
        theme={THEME}
        renderBar={renderBar}
        formatXLabel={noLabel}
        formatYLabel={noLabel}
        showXAxisLabels={false}
        showYAxisLabels={false}
        showHorizontalGridLines={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', top: -MARGIN.top, left: -MARGIN.left },
});
