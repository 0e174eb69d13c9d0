import {useEffect, useRef, useState, type ReactElement} from 'react';
import FlashMessage from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fonts, makeStyles, radius, space, typography, useTheme} from '../theme';
import {Icon} from './Icon';
import {addToastHost, showOnTop, type Toast} from './toastHosts';

const looks = {
  done: {icon: 'check-circle', fill: 'goodFill', duration: 2500},
  problem: {icon: 'alert-circle', fill: 'badFill', duration: 6000},
} as const;

/** Shows the messages of `showDone` and `showProblem`. Mount it once, after the navigator. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const flash = useRef<FlashMessage>(null);
  const unread = useRef<Toast | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);
  const {icon, fill} = looks[toast?.kind ?? 'done'];

  useEffect(() => {
    const remove = addToastHost(next => {
      unread.current = next;
      setToast(next);
    });
    return (): void => {
      remove();
      // A message outlives the sheet that it was shown over.
      if (unread.current) showOnTop(unread.current);
    };
  }, []);

  useEffect(() => {
    if (!toast) return;
    flash.current?.showMessage({message: toast.text});
    const timer = setTimeout(() => {
      unread.current = null;
      flash.current?.hideMessage();
    }, looks[toast.kind].duration);
    return (): void => clearTimeout(timer);
  }, [toast]);

  return (
    <FlashMessage
      ref={flash}
      canRegisterAsDefault={false}
      autoHide={false}
      onPress={() => {
        unread.current = null;
      }}
      position={{top: insets.top + space.xs, left: space.gap, right: space.gap}}
      icon="auto"
      renderFlashMessageIcon={() => <Icon name={icon} tone="onFill" />}
      style={[styles.toast, {backgroundColor: colors[fill]}]}
      titleStyle={[typography.strong, styles.text]}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  toast: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.button,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  text: {color: colors.onFill, fontFamily: fonts.semiBold},
}));
