import {useMemo, useRef} from 'react';

type LineEdits<Line> = {
  lineOf(productId: string): Line | undefined;
  prepend(line: Line): void;
  change(productId: string, fields: object): void;
  remove(productId: string): void;
};

/** Ways to change a form's lines, which keep their identity. */
export function useLineEdits<Line extends {productId: string}>(
  lines: Line[],
  onChange: (lines: Line[]) => void,
): LineEdits<Line> {
  const latest = useRef({lines, onChange});
  latest.current = {lines, onChange};

  return useMemo(() => {
    function setLines(next: Line[]): void {
      // Two scans can come before the next render.
      latest.current.lines = next;
      latest.current.onChange(next);
    }

    return {
      lineOf: id => latest.current.lines.find(line => line.productId === id),
      prepend: line => setLines([line, ...latest.current.lines]),
      change: (id, fields) =>
        setLines(
          latest.current.lines.map(line => (line.productId === id ? {...line, ...fields} : line)),
        ),
      remove: id => setLines(latest.current.lines.filter(line => line.productId !== id)),
    };
  }, []);
}
