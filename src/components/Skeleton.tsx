import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {useReducedMotion, type CSSAnimationProperties} from 'react-native-reanimated';
import {makeStyles, space} from '../theme';
import {Card} from './Card';
import {Column} from './Column';
import {Row} from './Row';

type Props = {rows?: number};

const pulse: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Grey cards that hold the place of rows still on their way. */
export function Skeleton({rows = 4}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const isStill = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      style={[styles.rows, !isStill && pulse]}>
      {Array.from({length: rows}, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.box} />
            <Column gap={space.sm} grow>
              <View style={styles.title} />
              <View style={styles.detail} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  rows: {gap: space.gap},
  box: {width: 44, height: 44, borderRadius: 14, backgroundColor: colors.track},
  title: {width: '70%', height: 14, borderRadius: 7, backgroundColor: colors.track},
  detail: {width: '45%', height: 10, borderRadius: 5, backgroundColor: colors.track},
}));
