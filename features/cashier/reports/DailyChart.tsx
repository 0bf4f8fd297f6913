import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { formatBusinessDay } from '@/domain/dayFormat';
import { formatAmount } from '@/domain/money';
import type { DayTotal } from '@/domain/salesFigures';
import { useLanguage } from '@/hooks/usePreferences';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
const BAR_GAP = spacing.sm;
const TRACK_OPACITY = 0.15;
const DRAG_THRESHOLD = 10;
const MAX_LABEL_FONT_SCALE = 1.15;

interface DailyChartProps {
  /** Today is last. */
  dayTotals: readonly DayTotal[];
  currency: string;
  selectedIndex: number;
  /** `index` is outside `dayTotals` when a drag leaves the chart. */
  onSelect: (index: number) => void;
}

function Bars({ dayTotals, selectedIndex, width }: DailyChartProps & { width: number }) {
  const columnWidth = width / dayTotals.length;
  const maxMinor = Math.max(1, ...dayTotals.map((total) => total.amountReceivedMinor));
  return (
    <Canvas style={{ width, height: CHART_HEIGHT }}>
      {dayTotals.map(({ businessDay, amountReceivedMinor }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (amountReceivedMinor / maxMinor) * CHART_HEIGHT);
        const column = {
          x: index * columnWidth + BAR_GAP / 2,
          width: columnWidth - BAR_GAP,
          r: BAR_RADIUS,
        };
        return (
          <Group
            key={businessDay}
            color={index === selectedIndex ? colors.accentOnDark : colors.mutedOnDark}
          >
            <RoundedRect {...column} y={0} height={CHART_HEIGHT} opacity={TRACK_OPACITY} />
            <RoundedRect {...column} y={CHART_HEIGHT - height} height={height} />
          </Group>
        );
      })}
    </Canvas>
  );
}

/**
 * Seven bars are each narrower than a touch target on a small phone, so the chart is one surface:
 * a tap or a horizontal drag selects the bar under the finger.
 */
export function DailyChart(props: DailyChartProps) {
  const { dayTotals, currency, selectedIndex, onSelect } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const todayIndex = dayTotals.length - 1;

  const selectAt = ({ x }: { x: number }) => onSelect(Math.floor((x / width) * dayTotals.length));
  const tap = Gesture.Tap().withTestId('chart-tap').runOnJS(true).onStart(selectAt);
  const drag = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectAt);

  const dayLabels = dayTotals.map(({ businessDay, amountReceivedMinor }, index) => {
    const day = formatBusinessDay(businessDay, language, 'weekdayDayMonth');
    const amount = formatAmount(amountReceivedMinor, currency);
    return `${index === todayIndex ? t('cashier.today') : day}, ${amount}`;
  });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="img"
        accessibilityLabel={[t('cashier.reports.lastSevenDays'), ...dayLabels].join('. ')}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View style={styles.bars}>{width > 0 && <Bars {...props} width={width} />}</View>
        <View style={styles.labels}>
          {dayTotals.map(({ businessDay }, index) => (
            <View key={businessDay} style={styles.column}>
              <View style={styles.label}>
                <Text
                  variant="tabLabel"
                  color={index === selectedIndex ? 'textOnFill' : 'textOnDark'}
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {index === todayIndex
                    ? t('cashier.reports.todayShort')
                    : formatBusinessDay(businessDay, language, 'weekday')}
                </Text>
              </View>
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, marginTop: spacing.md, marginHorizontal: -BAR_GAP / 2 },
  bars: { height: CHART_HEIGHT, pointerEvents: 'none' },
  labels: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'flex-start' },
  // A label wider than its column, as "Today" is in large text, extends into the panel's padding.
  label: { minWidth: '100%', marginRight: -spacing.md },
});
