import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Header,
  MenuSheet,
  type HeaderAction,
  type HeaderProps,
  type MenuAction,
} from '../../components';
import {useGo} from '../../hooks/useGo';

type Props = HeaderProps & {
  /** The less usual actions. Those that are false are left out. */
  menu?: (MenuAction | false)[];
};

/** The header of a screen that opens above the tabs. */
export function ScreenHeader({menu = [], actions = [], ...header}: Props): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const offered = menu.filter(action => action !== false);
  const more: HeaderAction = {
    icon: 'dots-vertical',
    label: t('shell.moreActions'),
    onPress: () => setMenuOpen(true),
  };
  return (
    <>
      <Header
        leading="back"
        onLeadingPress={() => go.back()}
        actions={offered.length > 0 ? [...actions, more] : actions}
        {...header}
      />
      {isMenuOpen && (
        <MenuSheet title={header.title} actions={offered} onClose={() => setMenuOpen(false)} />
      )}
    </>
  );
}
