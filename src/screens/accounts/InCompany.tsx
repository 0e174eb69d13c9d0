import type {Membership} from '@draybook/domain';
import {useCallback, useEffect, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useDevice} from '../../context/DeviceContext';
import {useSettings} from '../../context/SettingsProvider';
import {WorkspaceContext} from '../../hooks/workspace';
import {createFormat} from '../../i18n/format';
import {FormatContext} from '../../i18n/FormatContext';
import type {ApiClient} from '../../services/ApiClient';
import {problemOf, type Problem} from '../../services/problems';
import {openWorkspace, type Workspace} from '../../sync/openWorkspace';
import {AfterFirstSync} from './AfterFirstSync';
import {StorageFailure} from './StorageFailure';
import {Welcome} from './Welcome';

type Props = {api: ApiClient; userId: string; company: Membership; children: ReactNode};

/** Opens one person's work in one company, and keeps it syncing while it is shown. */
export function InCompany({api, userId, company: latest, children}: Props): ReactElement {
  const device = useDevice();
  const {language} = useSettings();
  // Each new token brings a new object for the same company.
  const [company] = useState(latest);
  const [workspace, setWorkspace] = useState<Workspace | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const format = useMemo(() => createFormat({...company, language}), [company, language]);

  const open = useCallback(
    () =>
      openWorkspace(device, api, userId, company).then(setWorkspace, (error: unknown) =>
        setProblem(problemOf(error)),
      ),
    [device, api, userId, company],
  );
  useEffect(() => void open(), [open]);
  useEffect(() => workspace?.start(), [workspace]);

  if (!workspace)
    return problem ? (
      <StorageFailure isFromNewerApp={problem.code === 'appTooOld'} onRetry={open} />
    ) : (
      <Welcome />
    );
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>
        <FormatContext value={format}>
          <AfterFirstSync>{children}</AfterFirstSync>
        </FormatContext>
      </Provider>
    </WorkspaceContext>
  );
}
