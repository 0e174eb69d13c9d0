import {AccessibilityInfo} from 'react-native';

export type Toast = {kind: 'done' | 'problem'; text: string};
export type ToastHost = (toast: Toast) => void;

/** The app's own host first, then one for each open sheet, since a Modal covers what is below. */
let hosts: ToastHost[] = [];

/** Returns the way to take the host out again. */
export function addToastHost(host: ToastHost): () => void {
  hosts = [...hosts, host];
  return (): void => {
    hosts = hosts.filter(other => other !== host);
  };
}

export function showOnTop(toast: Toast): void {
  hosts.at(-1)?.(toast);
}

export function showDone(text: string): void {
  showOnTop({kind: 'done', text});
  AccessibilityInfo.announceForAccessibility(text);
}

export function showProblem(text: string): void {
  showOnTop({kind: 'problem', text});
  AccessibilityInfo.announceForAccessibility(text);
}
