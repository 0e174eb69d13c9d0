import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {showProblem} from './toastHosts';

/** Text in a field that is no value, so the form still holds the value from before it. */
type Typo = {label: string; error: string};

const TyposContext = createContext(new Set<Typo>());

/** Gathers the typos of one page or sheet. */
export function Typos({children}: {children: ReactNode}): ReactElement {
  const [typos] = useState(() => new Set<Typo>());
  return <TyposContext value={typos}>{children}</TyposContext>;
}

export function useReportTypo(label: string, error: string | undefined): void {
  const typos = useContext(TyposContext);
  useLayoutEffect(() => {
    if (!error) return;
    const typo = {label, error};
    typos.add(typo);
    return (): void => void typos.delete(typo);
  }, [typos, label, error]);
}

/** While a field has a typo, names it in place of saving something that the user doesn't see. */
export function useUnlessTypo(save: () => unknown): () => unknown {
  const typos = useContext(TyposContext);
  return () => {
    const [typo] = typos;
    return typo ? showProblem(`${typo.label}: ${typo.error}`) : save();
  };
}
