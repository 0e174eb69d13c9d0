import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion, type CSSAnimationProperties} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius, space} from '../theme';
import {IconButton} from './IconButton';
import {useCountAsOpenSheet} from './openSheets';
import {Row} from './Row';
import {useSheetTurn} from './sheetTurn';
import {Text} from './Text';
import {Toasts} from './Toasts';
import {Typos} from './Typos';
import {useKeyboardOpen} from './useKeyboardOpen';

export type SheetFrameProps = {
  children: ReactNode;
  title?: string;
  /** Stays in sight under what scrolls. */
  footer?: ReactNode;
  /** Fills the screen's height, whatever is inside. */
  tall?: boolean;
  /** Called by the backdrop, the close button and Android's back button. */
  onClose(): void;
};

const rise: CSSAnimationProperties = {
  animationName: {
    from: {opacity: 0, transform: [{translateY: 80}]},
    to: {opacity: 1, transform: [{translateY: 0}]},
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
};

export function SheetFrame({
  children,
  title,
  footer,
  tall = false,
  onClose,
}: SheetFrameProps): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardOpen();
  const isStill = useReducedMotion();
  const hasTurn = useSheetTurn();
  useCountAsOpenSheet();
  if (!hasTurn) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, {paddingTop: insets.top + space.lg}]}>
        <Pressable
          role="button"
          aria-label={t('kit.closeSheet')}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.outside]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            {paddingBottom: isKeyboardOpen ? 0 : insets.bottom},
            !isStill && rise,
          ]}>
          <View style={styles.handle} />
          {!!title && (
            <Row style={styles.head}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" tone="quiet" label={t('kit.close')} onPress={onClose} />
            </Row>
          )}
          <Typos>
            {children}
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </Typos>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

const useStyles = makeStyles(({colors}) => ({
  backdrop: {flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop},
  outside: {outlineStyle: 'solid', outlineWidth: 0},
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  tall: {flex: 1},
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: space.gap,
    marginBottom: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  head: {paddingLeft: space.page, paddingRight: 6},
  title: {flex: 1, fontSize: 19, lineHeight: 25},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
