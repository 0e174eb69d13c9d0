import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {z} from 'zod';
import type {Storage} from '../device/Device';
import {i18n, languages} from '../i18n';
import {ThemeProvider} from '../theme';
import {requiredContext} from '../utils/requiredContext';
import {useDevice} from './DeviceContext';

export const themes = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  language: z.enum(languages),
  theme: z.enum(themes),
  scanWith: z.enum(['camera', 'keyboard']).default('camera'),
});

type Settings = z.infer<typeof settingsSchema>;

const [SettingsContext, useSettings] = requiredContext<
  Settings & {change(changes: Partial<Settings>): Promise<void>}
>('Settings');

export {useSettings};

async function readSettings(storage: Storage): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await storage.getItem('settings')) ?? ''));
  } catch {
    const isSpanish = new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('es');
    return {language: isSpanish ? 'es' : 'en', theme: 'system', scanWith: 'camera'};
  }
}

/** The language, the theme and the way of scanning. They belong to the phone, whoever is signed in. */
export function SettingsProvider({children}: {children: ReactNode}): ReactElement | null {
  const {storage} = useDevice();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void readSettings(storage).then(async stored => {
      await i18n.changeLanguage(stored.language);
      setSettings(stored);
    });
  }, [storage]);

  if (!settings) return null;

  const change = async (changes: Partial<Settings>): Promise<void> => {
    const next = {...settings, ...changes};
    setSettings(next);
    await i18n.changeLanguage(next.language);
    await storage.setItem('settings', JSON.stringify(next));
  };

  return (
    <SettingsContext value={{...settings, change}}>
      <ThemeProvider scheme={settings.theme === 'system' ? phoneScheme : settings.theme}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}
