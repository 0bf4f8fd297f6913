import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { formatBusinessDay } from '@/domain/dayFormat';
import { formatAmount } from '@/domain/money';
import type { DayTotal } from '@/domain/salesFigures';
import { useLanguage } from '@/hooks/usePreferences';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 3;
const BAR_GAP = spacing.sm;

interface DailyChartProps {
  /** Today is last. */
  dayTotals: readonly DayTotal[];
  currency: string;
  selectedDay: string;
  onSelectDay: (businessDay: string) => void;
}

/** Skia draws the bars. A canvas has no accessibility tree, so a control overlays each bar. */
export function DailyChart({ dayTotals, currency, selectedDay, onSelectDay }: DailyChartProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const columnWidth = width / dayTotals.length;
  const maxMinor = Math.max(1, ...dayTotals.map((total) => total.amountReceivedMinor));

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={styles.bars}>
          <Canvas style={{ width, height: CHART_HEIGHT }}>
            {dayTotals.map(({ businessDay, amountReceivedMinor }, index) => {
              const scaledHeight = (amountReceivedMinor / maxMinor) * CHART_HEIGHT;
              const height = Math.max(MIN_BAR_HEIGHT, scaledHeight);
              return (
                <RoundedRect
                  key={businessDay}
                  x={index * columnWidth + BAR_GAP / 2}
                  y={CHART_HEIGHT - height}
                  width={columnWidth - BAR_GAP}
                  height={height}
                  r={BAR_RADIUS}
                  color={businessDay === selectedDay ? colors.accentOnDark : colors.mutedOnDark}
                />
              );
            })}
          </Canvas>
        </View>
      )}
      {dayTotals.map(({ businessDay, amountReceivedMinor }, index) => {
        const isToday = index === dayTotals.length - 1;
        const isSelected = businessDay === selectedDay;
        const dayName = isToday
          ? t('cashier.today')
          : formatBusinessDay(businessDay, language, 'weekdayDayMonth');
        return (
          <Touchable
            key={businessDay}
            aria-selected={isSelected}
            accessibilityLabel={`${dayName}, ${formatAmount(amountReceivedMinor, currency)}`}
            onPress={() => onSelectDay(businessDay)}
            style={styles.column}
          >
            <Text
              variant="tabLabel"
              color={isSelected ? 'textOnFill' : 'textOnDark'}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {isToday
                ? t('cashier.reports.todayShort')
                : formatBusinessDay(businessDay, language, 'weekday')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginTop: spacing.md, marginHorizontal: -BAR_GAP / 2 },
  bars: { position: 'absolute', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', paddingTop: CHART_HEIGHT + spacing.xs },
});
