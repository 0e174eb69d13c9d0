import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../theme';
import {ButtonRow} from './ButtonRow';
import {Row} from './Row';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

/** Either a bold line over a quiet one, or a quiet label over a large figure. */
export type FooterSummary = {title: string; detail?: string} | {label: string; figure: string};

type Props = {
  /** One or two buttons, the main one last. */
  children: ReactNode;
  summary?: FooterSummary;
  /** Why the button is disabled. */
  reason?: string | null;
};

export function Footer({children, summary, reason}: Props): ReactElement {
  const styles = useStyles();
  useAnnouncement(reason);
  return (
    <View style={styles.footer}>
      {!!reason && (
        <Text variant="detail" align={summary ? 'left' : 'center'}>
          {reason}
        </Text>
      )}
      {summary ? (
        <Row>
          <View style={styles.summary}>{summaryLines(summary)}</View>
          <View style={styles.beside}>{children}</View>
        </Row>
      ) : (
        <ButtonRow>{children}</ButtonRow>
      )}
    </View>
  );
}

function summaryLines(summary: FooterSummary): ReactElement {
  return 'figure' in summary ? (
    <>
      <Text variant="detail">{summary.label}</Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {summary.figure}
      </Text>
    </>
  ) : (
    <>
      <Text variant="strong">{summary.title}</Text>
      {!!summary.detail && <Text variant="detail">{summary.detail}</Text>}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.gap,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  summary: {flex: 1},
  beside: {maxWidth: '55%', gap: space.sm},
}));
