import {Fragment, useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect, Text as SvgText} from 'react-native-svg';
import {Row, Text} from '../../../components';
import {useFormat} from '../../../i18n/FormatContext';
import {fonts, space, useTheme} from '../../../theme';
import type {Bar} from './Bar';
import {ticksOf} from './ticksOf';

export type BarChartProps = {bars: Bar[]; measure: 'cents' | 'count'};

const TOP = 8;
const PLOT_HEIGHT = 104;
const HEIGHT = TOP + PLOT_HEIGHT + 22;
const FONT_SIZE = 11;
/** SVG can't measure text, so room is given by the letter. */
const LETTER_WIDTH = 6.6;
const WIDEST_BAR = 40;
const LOWEST_BAR = 2;
const ROUNDEST_CORNER = 6;
/** With more bars than this, only some get a label. */
const MOST_ALL_LABELLED = 7;

/** A tap on a bar shows its value. Until then, the last bar with a value is the chosen one. */
export function BarChart({bars, measure}: BarChartProps): ReactElement {
  const {colors, isDark} = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [tappedTitle, setTappedTitle] = useState<string>();
  const chosen =
    bars.find(bar => bar.title === tappedTitle) ?? bars.filter(bar => bar.value !== 0).at(-1);
  const [exact, short, smallestStep] =
    measure === 'cents'
      ? [format.money, format.compactMoney, 500]
      : [format.number, format.number, 1];

  const ticks = ticksOf(
    bars.map(bar => bar.value),
    smallestStep,
  );
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const yOf = (value: number): number => TOP + (PLOT_HEIGHT * (high - value)) / (high - low);
  const left = widthOf(ticks.map(short)) + space.gap;
  const slot = (width - left) / bars.length;
  const barWidth = Math.min(slot * 0.64, WIDEST_BAR);
  const middleOf = (index: number): number => left + slot * (index + 0.5);
  const labelWidth = widthOf(bars.map(bar => bar.label));
  const labelEvery =
    bars.length <= MOST_ALL_LABELLED ? 1 : Math.ceil((labelWidth + space.sm) / slot);
  const lettering = {fill: colors.quiet, fontFamily: fonts.regular, fontSize: FONT_SIZE};

  /** Counted from the right, and half a step in so that the last label isn't cut. */
  function hasLabel(index: number): boolean {
    return (bars.length - 1 - index) % labelEvery === Math.floor(labelEvery / 2);
  }

  function paintOf(bar: Bar): {fill: string; opacity?: number} {
    const tone = bar.tone ?? (bar.value < 0 && measure === 'cents' ? 'bad' : undefined);
    if (tone) return {fill: colors[tone], opacity: bar === chosen ? 1 : 0.55};
    if (bar === chosen) return {fill: colors.accent};
    return {fill: isDark ? colors.edge.accent : colors.chartBar};
  }

  return (
    <>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {slot > 0 && (
          <Svg width={width} height={HEIGHT} aria-hidden>
            {ticks.map(tick => (
              <Fragment key={tick}>
                <Line x1={left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={colors.track} />
                <SvgText {...lettering} x={0} y={yOf(tick) + FONT_SIZE / 3}>
                  {short(tick)}
                </SvgText>
              </Fragment>
            ))}
            {bars.map((bar, index) => {
              const height = Math.max(Math.abs(yOf(bar.value) - yOf(0)), LOWEST_BAR);
              return (
                <Fragment key={bar.title}>
                  {bar.value !== 0 && (
                    <Rect
                      {...paintOf(bar)}
                      x={middleOf(index) - barWidth / 2}
                      y={bar.value > 0 ? yOf(0) - height : yOf(0)}
                      width={barWidth}
                      height={height}
                      rx={Math.min(barWidth / 4, height / 2, ROUNDEST_CORNER)}
                    />
                  )}
                  {hasLabel(index) && (
                    <SvgText {...lettering} x={middleOf(index)} y={HEIGHT - 4} textAnchor="middle">
                      {bar.label}
                    </SvgText>
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
        <View style={[styles.targets, {left}]}>
          {bars.map(bar => (
            <Pressable
              key={bar.title}
              role="button"
              aria-label={`${bar.title}: ${exact(bar.value)}`}
              aria-selected={bar === chosen}
              onPress={() => setTappedTitle(bar.title)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      {chosen && (
        <Row gap={space.sm} justify="center" wrap>
          <View style={[styles.key, {backgroundColor: paintOf(chosen).fill}]} />
          <Text variant="detail">{chosen.title}</Text>
          <Text variant="detailStrong">{exact(chosen.value)}</Text>
        </Row>
      )}
    </>
  );
}

function widthOf(texts: string[]): number {
  return LETTER_WIDTH * Math.max(...texts.map(text => text.length));
}

const styles = StyleSheet.create({
  chart: {height: HEIGHT},
  targets: {position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row'},
  target: {flex: 1},
  key: {width: 10, height: 10, borderRadius: 3},
});
